import { hasCode } from '@folio/contract/errors';
import type { i18n } from 'i18next';
import { Ai } from '../ai/ai';
import { Subscription } from '../billing/subscription';
import { Library } from '../documents/library';
import { Passwords } from '../documents/passwords';
import { EnginePage } from '../engine/engine-page';
import { answerRecognition } from '../engine/recognition';
import { describeError } from '../i18n/describe-error';
import { createI18n, type Translate } from '../i18n/i18n';
import { resolveLocale, type LanguageChoice } from '../i18n/locale';
import { BackgroundWork } from '../jobs/background';
import { JobRunner } from '../jobs/runner';
import { RelayClient } from '../relay/client';
import { Search } from '../search/search';
import type { PickedFolder } from '../services/folders';
import type { Services } from '../services/services';
import { Storage } from '../storage/storage';
import { storedState, type StoredState } from '../storage/stored-state';
import type { Feature } from './feature';
import { plainDialogs, type PlainDialogs } from './plain-dialogs';

interface Preferences {
  language: LanguageChoice;
  hasSeenBackupNote: boolean;
  hasAppLock: boolean;
  wantsTrialReminder: boolean;
  saveFolder: PickedFolder | null;
  /** The language that the user last chose to translate into. */
  lastTarget: string | null;
}

/** The parts that exist once in the app and that every feature may use. */
export interface Folio extends PlainDialogs {
  services: Services;
  features: Feature[];
  preferences: StoredState<Preferences>;
  i18n: i18n;
  /** For text outside components. Components use `useTranslation`, which follows a change of language. */
  t: Translate;
  storage: Storage;
  library: Library;
  passwords: Passwords;
  /** The engine page that nobody sees. Jobs reach it through their tools. */
  jobPage: EnginePage;
  jobs: JobRunner;
  background: BackgroundWork;
  search: Search;
  relay: RelayClient;
  subscription: Subscription;
  ai: Ai;
  /** Tells the user what went wrong, unless they cancelled it themselves. */
  showError: (error: unknown) => void;
  /** Starts what a tap asked for, and shows the error if it fails. */
  attempt: (action: () => unknown) => void;
}

export function createFolio(services: Services, features: Feature[]): Folio {
  const { device, keyValues } = services;
  const preferences = storedState<Preferences>(keyValues, 'preferences', {
    language: 'system',
    hasSeenBackupNote: false,
    hasAppLock: false,
    wantsTrialReminder: true,
    saveFolder: null,
    lastTarget: null,
  });
  const languageNow = (): string => resolveLocale(preferences.getState().language, device.locales()).language;
  const locale = (): string => resolveLocale(preferences.getState().language, device.locales()).locale;
  const i18n = createI18n(languageNow());
  preferences.subscribe(() => languageNow() !== i18n.language && void i18n.changeLanguage(languageNow()));
  const t: Translate = i18n.getFixedT(null, 'translation');

  const storage = new Storage(services.files, device);
  const library = new Library(storage, keyValues);
  const jobPage = new EnginePage(services, 'jobs');
  const background = new BackgroundWork();
  const answers = [answerRecognition(services)];
  const relay = new RelayClient(services);
  const subscription = new Subscription(services.billing(relay), relay, keyValues);
  const dialogs = plainDialogs(services.dialogs, t);

  function showError(error: unknown): void {
    if (hasCode(error, 'cancelled')) return;
    void dialogs.inform(describeError(t, error));
  }

  return {
    services,
    features,
    preferences,
    i18n,
    t,
    storage,
    library,
    passwords: new Passwords(library, jobPage.call),
    jobPage,
    jobs: new JobRunner({ library, storage, jobPage, background, device, answers, locale }),
    background,
    search: new Search({ library, background, call: jobPage.call, openDatabase: services.openDatabase }),
    relay,
    subscription,
    ai: new Ai(services, relay, subscription),
    ...dialogs,
    showError,
    attempt: (action) => void new Promise((resolve) => resolve(action())).catch(showError),
  };
}
