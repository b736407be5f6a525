import {type MediaRequest, mediaRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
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
  open(@CurrentCaller() caller: Caller, @Input() request: MediaRequest) {
    return this.media.open(caller, request);
  }
}
