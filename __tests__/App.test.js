import { screen, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { createFakeStorage } from '../dev/fakes/storage';
import { createMedicine, createMember } from '../dev/testing/factories';
import { publishPost } from '../dev/testing/feedFactories';
import { revokeLogin } from '../src/api/auth';
import { advanceClock } from './support/advanceClock';
import { enterSearchText, openMedicine } from './support/directorySteps';
import { pressButton } from './support/inputSteps';
import { renderApp } from './support/renderApp';
import { signIn } from './support/signInSteps';

function findHome() {
  return screen.findByRole('tab', { name: 'Search' });
}

function findWelcome() {
  return screen.findByLabelText('Mobile number');
}

/** Starts offline with a login and no cached account, so the load error shows. */
async function renderWithoutAccount() {
  const app = await renderApp({ member: await createMember() });
  return app.restart({ isOnline: false, storage: createFakeStorage() });
}

describe('an offline cold start three days later', () => {
  function restartThreeDaysLater(app) {
    advanceClock(hoursToMilliseconds(72));
    return app.restart({ isOnline: false });
  }

  it('shows the cached search results', async () => {
    const medicine = await createMedicine();
    const app = await renderApp({ member: await createMember() });
    await enterSearchText(app, medicine.name);
    await screen.findByText(medicine.name);

    await restartThreeDaysLater(app);

    expect(await screen.findByText(medicine.name)).toBeOnTheScreen();
  });

  it('shows the cached feed', async () => {
    const member = await createMember();
    const post = await publishPost(member);
    const app = await renderApp({ member });
    await app.openTab('Feed');
    await screen.findByText(post.text);

    const restartedApp = await restartThreeDaysLater(app);
    await restartedApp.openTab('Feed');

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });
});

describe('a cold start', () => {
  it('opens Home when the connection returns, if no account is cached', async () => {
    const app = await renderWithoutAccount();
    await screen.findByRole('button', { name: 'Sign out' });

    await app.setIsOnline(true);

    expect(await findHome()).toBeOnTheScreen();
  });

  it('erases the data of a login that ended in the background', async () => {
    const member = await createMember();
    const app = await renderApp({ member });
    await app.tokenStorage.clearTokens();

    const restartedApp = await app.restart();

    await findWelcome();
    expect(restartedApp.getStoredText()).not.toContain(member.id);
  });
});

describe('with a damaged cache', () => {
  let consoleSpies;

  // The libraries log the errors that these tests cause.
  beforeEach(() => {
    consoleSpies = ['error', 'warn'].map(level =>
      jest.spyOn(console, level).mockImplementation(),
    );
  });

  afterEach(() => consoleSpies.forEach(spy => spy.mockRestore()));

  async function restartWithValues(member, transformValue) {
    const app = await renderApp({ member });
    const entries = Object.entries(app.services.storage.entries).map(
      ([key, value]) => [key, transformValue(value)],
    );
    return app.restart({
      storage: createFakeStorage(Object.fromEntries(entries)),
    });
  }

  it('starts signed in when no stored value is readable', async () => {
    await restartWithValues(await createMember(), () => '{"truncated');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('recovers from a cached response that cannot be rendered', async () => {
    const member = await createMember();
    const app = await restartWithValues(member, value =>
      value.replace(`"${member.city.name}"`, '{}'),
    );

    await pressButton(app, 'Start again');

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('the end of a login', () => {
  it('needs no connection', async () => {
    const app = await renderWithoutAccount();

    await pressButton(app, 'Sign out');

    expect(await findWelcome()).toBeOnTheScreen();
    expect(await app.tokenStorage.loadTokens()).toBeNull();
  });

  it('revokes the login on the server', async () => {
    const app = await renderApp({ member: await createMember() });
    const { accessToken } = await app.tokenStorage.loadTokens();
    const headers = { Authorization: `Bearer ${accessToken}` };
    await app.openTab('Profile');

    await pressButton(app, 'Sign out');
    await pressButton(app, 'Yes, sign out');

    await waitFor(async () => {
      const response = await fetch(`${process.env.API_URL}/me`, { headers });
      expect(response.status).toBe(401);
    });
  });

  it('follows a revocation on the server', async () => {
    const member = await createMember();
    const app = await renderApp({ member });
    const { refreshToken } = await app.tokenStorage.loadTokens();

    await revokeLogin(member.httpClient, refreshToken);

    expect(await findWelcome()).toBeOnTheScreen();
  });

  it('leaves the next user nothing, even of a request in flight', async () => {
    const [member, nextMember, medicine] = await Promise.all([
      createMember(),
      createMember(),
      createMedicine(),
    ]);
    const app = await renderApp({ member });
    const releaseResponses = app.holdResponses('GET /companies/*');
    await openMedicine(app, medicine);
    await waitFor(() =>
      expect(app.getRequests('GET /companies/*')).toHaveLength(1),
    );

    await app.services.httpClient.session.end();
    await signIn(app, nextMember.phone);
    releaseResponses();

    await waitFor(() => expect(app.getStoredText()).toContain(nextMember.id));
    for (const text of [member.id, medicine.name, medicine.company.name]) {
      expect(app.getStoredText()).not.toContain(text);
    }
    await findHome();
    expect(screen.queryByText(medicine.name)).toBeNull();
  });
});
