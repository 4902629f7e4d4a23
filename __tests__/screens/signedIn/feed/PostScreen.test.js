import { screen, waitFor } from '@testing-library/react-native';

import { setVerification } from '../../../../dev/testing/factories';
import {
  addComment,
  createFeedMembers,
  publishPost,
} from '../../../../dev/testing/feedFactories';
import { deletePost, fetchPost } from '../../../../src/api/posts';
import { renderPost, sendComment } from '../../../support/feedSteps';
import { pressButton } from '../../../support/inputSteps';

const TEXT = 'Do you deliver to Kothrud?';

let reader, author, post;

beforeEach(async () => {
  ({ reader, author } = await createFeedMembers());
  post = await publishPost(author);
});

function getInput() {
  return screen.getByLabelText('Write a comment');
}

it('appends the comment of another firm without a refresh', async () => {
  await addComment(author, post, 'Reply 1');
  await renderPost(reader, post);
  await screen.findByText('Reply 1');

  await addComment(author, post, 'Reply 2');

  await screen.findByText('Reply 2');
  expect(
    screen.getAllByText(/^Reply/).map(text => text.props.children),
  ).toEqual(['Reply 1', 'Reply 2']);
});

it('lists a sent comment and clears the input', async () => {
  const app = await renderPost(reader, post);

  await sendComment(app, TEXT);

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
});

it('sends a second comment from the same input', async () => {
  const app = await renderPost(reader, post);
  await sendComment(app, TEXT);
  await waitFor(() => expect(getInput()).toHaveDisplayValue(''));

  await sendComment(app, 'I need 5 boxes.');

  expect(
    await screen.findByRole('button', { name: '2 comments' }),
  ).toBeOnTheScreen();
});

it('shows the new count in the feed', async () => {
  const app = await renderPost(reader, post);
  await sendComment(app, TEXT);
  await screen.findByText(TEXT);

  await pressButton(app, 'Back');

  await screen.findByRole('heading', { name: 'Trade feed' });
  expect(
    await screen.findByRole('button', { name: '1 comment' }),
  ).toBeOnTheScreen();
});

it('stores one comment when it is retried after a lost response', async () => {
  const app = await renderPost(reader, post);
  const restoreResponses = app.dropResponses('POST /posts/*/comments');
  await sendComment(app, TEXT);
  await screen.findByText('Could not send');
  restoreResponses();

  await pressButton(app, 'Retry');

  await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
  expect(await screen.findAllByText(TEXT)).toHaveLength(1);
  expect(await fetchPost(reader.httpClient, post.id)).toMatchObject({
    commentCount: 1,
  });
});

it('keeps an unsent comment when the reader leaves and returns', async () => {
  const app = await renderPost(reader, post);
  await app.user.paste(getInput(), TEXT);

  await pressButton(app, 'Back');
  await screen.findByRole('heading', { name: 'Trade feed' });
  await pressButton(app, 'No comments');

  expect(await screen.findByLabelText('Write a comment')).toHaveDisplayValue(
    TEXT,
  );
});

it('refuses a comment of 501 characters', async () => {
  const app = await renderPost(reader, post);

  await app.user.paste(getInput(), 'a'.repeat(501));

  expect(await screen.findByText('Too long by 1 character')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('deletes an own comment after confirmation', async () => {
  await addComment(reader, post, TEXT);
  const app = await renderPost(reader, post);

  await pressButton(app, 'Delete comment');
  await pressButton(app, 'Delete');

  expect(
    await screen.findByRole('button', { name: 'No comments' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();
});

it('gives an unverified firm no comment input', async () => {
  await setVerification(reader, 'rejected');

  await renderPost(reader, post);

  expect(
    screen.getByText('Commenting opens after verification'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a comment')).not.toBeOnTheScreen();
});

it('explains a comment on a post that was deleted meanwhile', async () => {
  const app = await renderPost(reader, post);
  await app.user.paste(getInput(), TEXT);
  const restoreRequests = app.failRequests('GET /posts/*');
  await deletePost(author.httpClient, post.id);
  const releaseResponses = app.holdResponses('POST /posts/*/comments');

  await pressButton(app, 'Send');
  restoreRequests();
  releaseResponses();

  expect(
    await screen.findByRole('heading', {
      name: 'This post is no longer available',
    }),
  ).toBeOnTheScreen();
});
