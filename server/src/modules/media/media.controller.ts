import {type MediaRequest, mediaRoutes} from '@brakeline/contract';
import {Controller, Header} from '@nestjs/common';
import type {Caller} from '../../platform/actor.ts';
import {
  AllowEveryRole,
  CurrentCaller,
  Input,
  Serves,
  Upload,
} from '../../platform/http/decorators.ts';
import {MediaService} from './media.service.ts';

@Controller()
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Serves(mediaRoutes.upload)
  @AllowEveryRole()
  upload(@CurrentCaller() caller: Caller, @Upload() content: Buffer) {
    return this.media.upload(caller, content);
  }

  @Serves(mediaRoutes.open)
  @AllowEveryRole()
  @Header('cache-control', 'private, max-age=300')
  @Header('vary', 'authorization')
  open(@CurrentCaller() caller: Caller, @Input() request: MediaRequest) {
    return this.media.open(caller, request);
  }
}
