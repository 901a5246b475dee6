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

  constructor(private readonly loadBytes: (modelKey: string) => Promise<ArrayBuffer>) {}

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

  private loadEntry(modelKey: string): CacheEntry {
    const entry = {
      model: this.loadBytes(modelKey).then(parseProductModel),
      referenceCount: 0,
      hasFailed: false,
    };
    entry.model.catch(() => {
      entry.hasFailed = true;
    });
    return entry;
  }
}
