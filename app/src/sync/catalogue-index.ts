import {searchKey, searchWords, type CatalogueItem} from '@brakeline/contract';

export interface CatalogueSearch {
  q?: string;
  category?: string;
}

/** Parts in the server's order. Search keys are made as each page arrives, never while typing. */
export class CatalogueIndex {
  private readonly entries = new Map<string, {part: CatalogueItem; key: string}>();
  private readonly categoryNames = new Set<string>();

  add(parts: readonly CatalogueItem[]) {
    for (const part of parts) {
      const key = searchKey(part.partNumber, part.name, part.category, part.vehicleFit);
      this.entries.set(part.id, {part, key});
      this.categoryNames.add(part.category);
    }
  }

  /** What it holds now, unaffected by later pages. */
  snapshot() {
    const entries = Array.from(this.entries.values());
    return {
      size: entries.length,
      categories: Array.from(this.categoryNames).sort(),
      find: (productId: string) => this.entries.get(productId)?.part,
      search({q = '', category}: CatalogueSearch, limit = Infinity) {
        const words = searchWords(q);
        const found: CatalogueItem[] = [];
        for (const {part, key} of entries) {
          if (found.length === limit) break;
          const inCategory = !category || part.category === category;
          if (inCategory && words.every(word => key.includes(word))) found.push(part);
        }
        return found;
      },
    };
  }
}

export type Parts = ReturnType<CatalogueIndex['snapshot']>;
