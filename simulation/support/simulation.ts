import type { ApplyOptions, Role } from '@spineout/logic';
import { Link, type HttpRequest } from '../network/link';
import { inviteMember, signIn, type Account } from './accounts';
import { startBackend, type Backend } from './backend';
import { Journal } from './journal';
import { startPhone, type Phone } from './phone';
import { Random } from './random';
import { resetSequentialIds } from './sequential-ids';
import { Shelves } from './shelves';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The members besides the owner, who is an administrator with an exact clock. */
const INVITED_MEMBERS: { role: Role; clockErrorMs: number }[] = [
  { role: 'admin', clockErrorMs: DAY_MS },
  { role: 'admin', clockErrorMs: -DAY_MS },
  { role: 'staff', clockErrorMs: DAY_MS },
  { role: 'staff', clockErrorMs: -DAY_MS },
];

export interface Client {
  phone: Phone;
  link: Link;
}

export interface Simulation {
  random: Random;
  backend: Backend;
  clients: Client[];
  journal: Journal;
  shelves: Shelves;
  /** Requests that reach a server after their phone has stopped waiting for them. */
  delayedRequests: HttpRequest[];
  applyOptionsByCountId: Map<string, ApplyOptions>;
  isSubscriptionActive: boolean;
  /** How often each action, fault and comparison occurred. */
  eventCounts: Record<string, number>;
}

export async function startSimulation(seed: number): Promise<Simulation> {
  resetSequentialIds();
  const backend = await startBackend();
  const [apiUrl] = backend.serverUrls;
  const clients = [await startClient(backend, await signIn(apiUrl, backend.owner), 0)];
  for (const [index, { role, clockErrorMs }] of INVITED_MEMBERS.entries()) {
    const account = await inviteMember(apiUrl, backend.owner, `member${index}`, role);
    clients.push(await startClient(backend, account, clockErrorMs));
  }
  return {
    random: new Random(seed),
    backend,
    clients,
    journal: new Journal(),
    shelves: new Shelves(),
    delayedRequests: [],
    applyOptionsByCountId: new Map(),
    isSubscriptionActive: true,
    eventCounts: {},
  };
}

export function countEvent({ eventCounts }: Simulation, eventName: string): void {
  eventCounts[eventName] = (eventCounts[eventName] ?? 0) + 1;
}

async function startClient(
  { clock }: Backend,
  account: Account,
  clockErrorMs: number,
): Promise<Client> {
  const link = new Link();
  const phone = await startPhone({
    account,
    createApi: (token) => link.createApi(token),
    getDeviceTimeMs: () => clock.timeMs + clockErrorMs,
  });
  return { phone, link };
}
