import * as z from 'zod';
import {failsWith} from './problems.ts';

// Numbers copied from an address book carry invisible direction marks.
const SEPARATORS = /[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g;
const INDIAN_MOBILE = /^(?:\+91|0091|0?91)?0?([6-9]\d{9})$/;
const E164_MOBILE = /^\+(91[6-9]\d{9}|(?!91)[1-9]\d{7,14})$/;

/** A mobile number in E.164. One without a country code is Indian. */
export const phone = z
  .string()
  .overwrite(typed => typed.replace(SEPARATORS, '').replace(INDIAN_MOBILE, '+91$1'))
  .refine(number => E164_MOBILE.test(number), failsWith('phone_invalid'));

/** `+919876543210` → `98765 43210` */
export const formatPhone = (number: string) => number.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2');
