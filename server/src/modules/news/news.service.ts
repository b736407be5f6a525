import {
  MOST_UNREAD,
  type NewsFilters,
  type NewsItem,
  newsTypes,
  type Page,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {writeCursor} from '../../database/paging.ts';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found} from '../../platform/refusal.ts';
import {advanceReadMark, findReadMark, newsLists} from './news.queries.ts';

const PAGE_SIZE = 30;

@Injectable()
export class NewsService {
  constructor(private readonly clock: Clock) {}

  async list(actor: Actor, filters: NewsFilters): Promise<Page<NewsItem>> {
    const readUntil = await this.readUntil(actor);
    const {items, nextCursor} = await this.newest(actor, filters);
    return {items: items.map(item => ({...item, unread: item.at > readUntil})), nextCursor};
  }

  async countUnread(actor: Actor) {
    const after = await this.readUntil(actor);
    const {items} = await this.newest(actor, {after, limit: MOST_UNREAD});
    return {count: items.length};
  }

  async markRead({id: userId, tx}: Actor, given: string) {
    const until = new Date(given).toISOString();
    await advanceReadMark(tx, {userId, until, now: this.clock.now()});
    return {};
  }

  private async readUntil({id: userId, tx}: Actor): Promise<string> {
    return found(await findReadMark(tx, {userId})).until;
  }

  /** Takes a page of each type, and keeps the newest of them all. */
  private async newest({tx}: Actor, {type, ...filters}: NewsFilters & {after?: string}) {
    const {limit = PAGE_SIZE} = filters;
    const request = {...filters, limit, now: this.clock.now()};
    const pages = await together(
      (type ? [type] : newsTypes).map(each => newsLists[each](tx, request)),
    );
    const merged = pages
      .flatMap(page => [...page.items])
      .sort((one, other) => (one.at + one.id < other.at + other.id ? 1 : -1));
    const items = merged.slice(0, limit);
    const hasMore = merged.length > limit || pages.some(page => page.nextCursor);
    const last = items.at(-1);
    return {items, nextCursor: hasMore && last ? writeCursor([last.at, last.id]) : null};
  }
}
