import { markAllNotificationsRead } from '../../src/api/notifications';
import { createComment, createPost, reportPost } from '../../src/api/posts';
import { createMember } from './factories';
import { runSql } from './runSql';

/** Two firms in a city of their own, verified by default, without unread notifications. */
export async function createFeedMembers(readerFields) {
  const reader = await createMember(readerFields);
  const author = await createMember({ city: reader.city, type: 'wholesaler' });
  await markAllNotificationsRead(reader.httpClient);
  await markAllNotificationsRead(author.httpClient);
  return { reader, author };
}

export function publishPost(
  member,
  text = 'Pantavel 40 is back in stock.',
  tag = null,
) {
  return createPost(member.httpClient, member.city.id, { text, tag });
}

export function addComment(member, post, text = 'Please keep 2 boxes for us.') {
  return createComment(member.httpClient, post.id, { text });
}

/** Inserts "Update 1" (the newest) to "Update `postCount`", which may exceed the daily limit. */
export function insertPosts(member, postCount) {
  return runSql(
    `INSERT INTO posts (id, author_firm_id, city_id, text, created_at)
     SELECT gen_random_uuid(), %s, %s, 'Update ' || number, now() - number * interval '1 minute'
     FROM generate_series(1, %s::int) AS number`,
    [member.firm.id, member.city.id, postCount],
  );
}

/** Reports `post` from `reportCount` new firms in `city`. */
export function addReports(post, city, reportCount) {
  return Promise.all(
    Array.from({ length: reportCount }, async () => {
      const reporter = await createMember({ city });
      await reportPost(reporter.httpClient, post.id);
    }),
  );
}
