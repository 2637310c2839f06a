import { done, type Routes } from '../http/routes';
import { changeAs } from '../sync/family-scope';
import { feedCalendar, feedsOf, openFeed, revokeFeed } from './feeds';

export const calendarRoutes = {
  'POST /calendar-feeds': (member, { body }) =>
    changeAs(member, (change) => openFeed(change, body.childId ?? null, body.language ?? member.language)),
  'GET /calendar-feeds': async (member) => ({ feeds: await feedsOf(member) }),
  'DELETE /calendar-feeds/:id': (member, { params }) => done(revokeFeed(member, params.id)),
  'GET /calendars/:secret/otayori.ics': async (services, { params, http }) =>
    http.body(await feedCalendar(services, params.secret), 200, { 'content-type': 'text/calendar; charset=utf-8' }),
} satisfies Partial<Routes>;
