import type { Page } from '@playwright/test';

import type { Session } from '@/domain/session';
import { serializeEntry } from '@/stores/storage/entryFormat';

import {
  getButton,
  getField,
  getOption,
  openTab,
  submitQuestion,
  test as appTest,
} from '../../e2e/support';
import { selectBillingScenario } from '../../e2e/support/paywall';
import type { BillingScenario } from '../services/billing';
import type { FakeRecorderState } from '../services/recorder';
import type { FakeModelClient, ModelBehavior } from '../stack/fakeModelClient';

/** Each function returns a step of a scene, which runs when the scene's turn comes. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The fixture type is inferred from it.
function createSteps(page: Page, fakeModel: FakeModelClient) {
  return {
    openPath: (path: string) => () => page.goto(path),
    selectTab: (name: Parameters<typeof openTab>[1]) => () => openTab(page, name),
    pressButton: (name: string | RegExp) => () => getButton(page, name).click(),
    selectOption: (name: string) => () => getOption(page, name).click(),
    fillField: (name: string, text: string) => () => getField(page, name).last().fill(text),
    askQuestion: (question?: string) => () => submitQuestion(page, question),
    setOffline: (isOffline: boolean) => () => page.context().setOffline(isOffline),
    queueModel: (behavior: ModelBehavior) => () => fakeModel.queueBehavior(behavior),
    setBilling: (scenario: BillingScenario) => () => selectBillingScenario(page, scenario),
    setRecorder: (scenario: FakeRecorderState['scenario']) => () =>
      page.evaluate((name) => void (fakeRecorder.scenario = name), scenario),
    /** Leaves requests to `url` unanswered until `restoreRequests`, which holds a loading state. */
    stallRequests: (url: string) => () => page.route(url, () => undefined),
    failRequests: (url: string) => () => page.route(url, (route) => route.abort()),
    restoreRequests: () => () => page.unrouteAll(),
    /** Writes to the signed-out logbook, which the next `openPath` loads. */
    storeSession: (session: Session | { id: string }) => () =>
      page.evaluate(({ key, entry }) => localStorage.setItem(key, entry), {
        key: `logbook/guest/sessions/${session.id}`,
        entry: serializeEntry(session),
      }),
  };
}

export const test = appTest.extend<{ steps: ReturnType<typeof createSteps> }>({
  steps: ({ page, fakeModel }, provideFixture) => provideFixture(createSteps(page, fakeModel)),
});
