import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { diffPlans, EMPTY_PLAN } from '@/domain/plan';
import type { components } from '@/types/api.generated';
import type { Tier } from '@/types/billing';
import type { Plan, PlanSummary, Units } from '@/types/plan';

import { API_URL, DATABASE_URL } from './environment';

type Schemas = components['schemas'];

export interface AccountOptions {
  tier?: Tier;
  units?: Units;
  displayName?: string;
}

async function sendRequest<Body>(
  method: string,
  path: string,
  body?: unknown,
  accessToken?: string,
): Promise<Body> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

/** A new account on the real server, with API calls to arrange and inspect its data. */
export class TestAccount {
  private constructor(
    readonly email: string,
    readonly password: string,
    private readonly accessToken: string,
  ) {}

  static async create({
    tier = 'free',
    units = 'metric',
    displayName = 'Test account',
  }: AccountOptions = {}): Promise<TestAccount> {
    const email = `test-${randomUUID().slice(0, 8)}@example.com`;
    const password = randomUUID();
    const { accessToken } = await sendRequest<Schemas['SessionResponse']>('POST', '/auth/register', {
      email,
      password,
      displayName,
      units,
    });
    const account = new TestAccount(email, password, accessToken);
    if (tier !== 'free') await account.setTier(tier);
    return account;
  }

  /** For an account that a test registered through the app. */
  static async signIn(email: string, password: string): Promise<TestAccount> {
    const { accessToken } = await sendRequest<Schemas['SessionResponse']>('POST', '/auth/login', {
      email,
      password,
    });
    return new TestAccount(email, password, accessToken);
  }

  request<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    return sendRequest(method, path, body, this.accessToken);
  }

  async runOperatorCommand(command: string, ...commandArguments: string[]): Promise<void> {
    await promisify(execFile)('.venv/bin/roomwright', [command, this.email, ...commandArguments], {
      cwd: 'backend',
      env: { ...process.env, DATABASE_URL },
    });
  }

  setTier(tier: Tier): Promise<void> {
    return this.runOperatorCommand('grant-tier', tier);
  }

  /** Returns the new plan's id. */
  async createPlan(name: string, content: Plan = EMPTY_PLAN): Promise<string> {
    const planId = randomUUID();
    const changes = diffPlans(EMPTY_PLAN, content);
    await this.request('PUT', `/plans/${planId}`, {
      deviceId: randomUUID(),
      baseVersion: 0,
      name,
      operations: [{ sequenceNumber: 1, changes }],
    });
    return planId;
  }

  listPlans(): Promise<PlanSummary[]> {
    return this.request('GET', '/plans');
  }

  /** The entities that the server holds. */
  async getPlanContent(planId: string): Promise<Schemas['PlanChanges']> {
    return (await this.request<Schemas['PlanSyncResponse']>('GET', `/plans/${planId}`)).changes;
  }
}
