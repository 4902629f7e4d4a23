import { expect, test } from '@playwright/test';

import { createTokens } from '../../dev/testing/factories';
import { matchesRequest } from '../../dev/testing/matchesRequest';
import testLogins from '../../server/dev/test_logins.json';

// Animated runs in JavaScript, so Playwright cannot fast-forward a transition.
const LONGEST_TRANSITION_MS = 400;

function getPhone(login) {
  return (
    login.phone ?? testLogins.logins.find(({ key }) => key === login).phone
  );
}

async function createTokensWithRetry(phone) {
  let tokens;
  // A parallel test that signs in with the same number can consume the code.
  await expect(async () => {
    tokens = await createTokens(phone);
  }).toPass();
  return tokens;
}

function initializePage({ tokens, fakeOptions }) {
  window.fakeOptions = fakeOptions;
  // A reload keeps the tokens that the app has stored since.
  if (tokens && sessionStorage.length === 0) {
    sessionStorage.tokens = JSON.stringify(tokens);
  }
}

/** Each request rule takes a `matchesRequest` pattern and resolves to its own removal. */
export function createAppDriver(page) {
  /** `login` is a key of test_logins.json or a member from the factories. */
  async function open({ login, ...fakeOptions } = {}) {
    const tokens = login && (await createTokensWithRetry(getPhone(login)));
    await page.addInitScript(initializePage, { tokens, fakeOptions });
    await page.goto(process.env.PREVIEW_URL);
  }

  async function addRule(pattern, handleRoute) {
    let isActive = true;
    await page.route('**/api/**', route => {
      const { pathname, search } = new URL(route.request().url());
      const method = route.request().method();
      const request = { method, path: pathname.replace('/api', ''), search };
      return isActive && matchesRequest(pattern, request)
        ? handleRoute(route)
        : route.fallback();
    });
    return () => {
      isActive = false;
    };
  }

  async function holdResponses(pattern) {
    const heldRoutes = [];
    const removeRule = await addRule(pattern, route => heldRoutes.push(route));
    return async () => {
      removeRule();
      await Promise.all(heldRoutes.map(route => route.continue()));
    };
  }

  async function saveScreenshot(name) {
    await page.waitForTimeout(LONGEST_TRANSITION_MS);
    await page.screenshot({
      path: `screenshots/${test.info().project.name}/${name}.png`,
    });
  }

  return {
    page,
    open,
    openTab: name => page.getByRole('tab', { name }).click(),
    setIsOnline: isOnline => page.context().setOffline(!isOnline),
    failRequests: pattern => addRule(pattern, route => route.abort()),
    stubResponses: (pattern, { status = 200, body = {} }) =>
      addRule(pattern, route => route.fulfill({ status, json: body })),
    holdResponses,
    saveScreenshot,
  };
}
