import {config} from 'zod';

// The content security policy forbids eval, which zod would try as each schema is defined.
config({jitless: true});
