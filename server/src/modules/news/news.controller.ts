import {type NewsFilters, newsRoutes, type ReadMark} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {AllowEveryRole, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {NewsService} from './news.service.ts';

@Controller()
export class NewsController {
  constructor(private readonly news: NewsService) {}

  @Serves(newsRoutes.list)
  @AllowEveryRole()
  list(@CurrentActor() actor: Actor, @Input() filters: NewsFilters) {
    return this.news.list(actor, filters);
  }

  @Serves(newsRoutes.unread)
  @AllowEveryRole()
  unread(@CurrentActor() actor: Actor) {
    return this.news.countUnread(actor);
  }

  @Serves(newsRoutes.markRead)
  @AllowEveryRole()
  markRead(@CurrentActor() actor: Actor, @Input() {until}: ReadMark) {
    return this.news.markRead(actor, until);
  }
}
