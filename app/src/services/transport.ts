import {toRequest, type AnswerOf, type InputOf, type Route} from '@brakeline/contract';
import axios, {type AxiosRequestConfig} from 'axios';
import * as z from 'zod';
import type {Device, LocalFile, Photos} from '../device/device';
import {fileMissing, isPassing, refusal, toFailure} from './failures';

const CALL_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;

/** The parts of a Device that need no screen, so that plain Node can supply them too. */
export type DataDevice = Pick<
  Device,
  'apiUrl' | 'keychain' | 'durableStorage' | 'cacheStorage' | 'crashReports'
> & {photos: Pick<Photos, 'keep' | 'discard' | 'appendTo'>};

export interface Upload {
  file: LocalFile;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

/** Makes one request from a route of the contract. It rejects only with a Failure. */
export function createTransport(device: DataDevice, onReach: (replied: boolean) => void) {
  const http = axios.create({
    baseURL: device.apiUrl,
    timeout: CALL_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });

  async function multipart({file, onProgress}: Upload): Promise<AxiosRequestConfig> {
    const form = new FormData();
    await device.photos.appendTo(form, file);
    return {
      data: form,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({progress = 0}) => onProgress?.(progress),
    };
  }

  async function prepare<R extends Route>(route: R, input: InputOf<R>, upload?: Upload) {
    try {
      return {...toRequest(route, input), ...(upload && (await multipart(upload)))};
    } catch (error) {
      throw error instanceof z.ZodError ? refusal('invalid_input') : fileMissing;
    }
  }

  return async function send<R extends Route>(
    route: R,
    input: InputOf<R>,
    {accessToken, upload}: {accessToken?: string; upload?: Upload} = {},
  ): Promise<AnswerOf<R>> {
    const request = await prepare(route, input, upload);
    const headers = {
      ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
      // Left unnamed, a phone's form goes out as URL-encoded, which Android refuses to send.
      ...(upload && {'Content-Type': 'multipart/form-data'}),
    };
    try {
      const {data} = await http.request<unknown>({...request, headers});
      onReach(true);
      return z.parse<R['answer']>(route.answer, data);
    } catch (error) {
      const failure = toFailure(error);
      const {status} = failure;
      onReach(status !== undefined);
      if (isPassing(failure)) {
        device.crashReports?.reportFailedCall({method: route.method, path: route.path, status});
      }
      throw failure;
    }
  };
}
