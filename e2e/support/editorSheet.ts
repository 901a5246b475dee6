import type { Locator } from '@playwright/test';

import type { Phone } from './phone';

function createNamePattern(name: string): RegExp {
  // A tile or row is named by its label, a comma and its value.
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, |$)`);
}

/** The editor's bottom sheet, whichever content it shows. */
export class EditorSheet {
  constructor(private readonly phone: Phone) {}

  get root(): Locator {
    return this.phone.page.getByTestId('editor-sheet');
  }

  get readout(): Locator {
    return this.root.getByTestId('keypad-readout');
  }

  getControl(name: string): Locator {
    const options = { name: createNamePattern(name) };
    return this.root.getByRole('button', options).or(this.root.getByRole('radio', options));
  }

  /** Taps the controls in order. */
  async tap(...names: string[]): Promise<void> {
    for (const name of names) await this.getControl(name).first().tap();
  }

  async pressKeys(...keys: string[]): Promise<void> {
    for (const key of keys) await this.root.getByTestId(`key-${key}`).tap();
  }
}
