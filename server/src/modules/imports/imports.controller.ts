import {type ImportRequest, importRoutes, type OfImportKind} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Caller} from '../../platform/actor.ts';
import {Allow, CurrentCaller, Input, Serves, Upload} from '../../platform/http/decorators.ts';
import {ImportsService} from './imports.service.ts';

@Controller()
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Serves(importRoutes.run)
  @Allow('admin')
  run(@CurrentCaller() caller: Caller, @Input() request: ImportRequest, @Upload() content: Buffer) {
    return this.imports.run(caller, request, content);
  }

  @Serves(importRoutes.template)
  @Allow('admin')
  template(@Input() {kind}: OfImportKind) {
    return this.imports.template(kind);
  }
}
