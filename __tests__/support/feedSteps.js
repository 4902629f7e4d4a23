import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from './inputSteps';
import { renderApp } from './renderApp';

export const FEED_REQUEST = 'GET /cities/*/posts';
export const PUBLISH_REQUEST = 'POST /cities/*/posts';

export async function renderFeed(member, options) {
  const app = await renderApp({ member, ...options });
  await app.openTab('Feed');
  return app;
}

export async function renderPost(member, post) {
  const app = await renderFeed(member);
  await app.user.press(await screen.findByText(post.text));
  await screen.findByRole('heading', { name: 'Comments' });
  return app;
}

export async function renderCompose(member, text) {
  const app = await renderFeed(member);
  await pressButton(app, 'New post');
  await fillFields(app, { 'Your update': text });
  return app;
}

export async function sendComment(app, text) {
  await fillFields(app, { 'Write a comment': text });
  await pressButton(app, 'Send');
}
