import { parseProductModel, type ProductModel } from './productModel';

interface CacheEntry {
  model: Promise<ProductModel>;
  referenceCount: number;
  hasFailed: boolean;
}

function disposeModel({ opaque, transparent }: ProductModel): void {
  opaque?.dispose();
  transparent?.dispose();
}

/** Loads each model once, and keeps it for as long as anything refers to it. */
export class ModelCache {
  private readonly entries = new Map<string, CacheEntry>();

  /** `discardBytes` gets a key whose bytes are no model, so that the next load does not return them again. */
  constructor(
    private readonly loadBytes: (modelKey: string) => Promise<ArrayBuffer>,
    private readonly discardBytes?: (modelKey: string) => Promise<void>,
  ) {}

  /** Every call needs one `release`, also if it rejects. A model that failed is loaded again. */
  acquire(modelKey: string): Promise<ProductModel> {
    const existing = this.entries.get(modelKey);
    const entry = existing && !existing.hasFailed ? existing : this.loadEntry(modelKey);
    entry.referenceCount = (existing?.referenceCount ?? 0) + 1;
    this.entries.set(modelKey, entry);
    return entry.model;
  }

  release(modelKey: string): void {
    const entry = this.entries.get(modelKey);
    if (!entry || --entry.referenceCount > 0) return;
    this.entries.delete(modelKey);
    entry.model.then(disposeModel, () => undefined);
  }

  private async loadModel(modelKey: string): Promise<ProductModel> {
    const bytes = await this.loadBytes(modelKey);
    try {
      return await parseProductModel(bytes);
    } catch (error) {
      await this.discardBytes?.(modelKey);
      throw error;
    }
  }

  private loadEntry(modelKey: string): CacheEntry {
    const entry = {
      model: this.loadModel(modelKey),
      referenceCount: 0,
      hasFailed: false,
    };
    entry.model.catch(() => {
      entry.hasFailed = true;
    });
    return entry;
  }
}
