import {API_URL, SENTRY_DSN} from '@env';
import {startOnPhone} from './src/start-on-phone';

startOnPhone({apiUrl: API_URL, sentryDsn: SENTRY_DSN});
