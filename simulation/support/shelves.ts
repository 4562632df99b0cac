import assert from 'node:assert/strict';

/** Copies that came or went. */
export interface ShelfMovement {
  productId: string;
  time: string;
  delta: number;
  /** Evaluated after the network recovers: whether the server has accepted this movement. */
  isRecorded: () => boolean;
}

/** A quantity that members entered or scanned from `startTime` to `endTime`. */
export interface Observation {
  startTime: string;
  endTime: string;
  qty: number;
  isRecorded: () => boolean;
}

/** The physical copies of one title. */
export interface Shelf {
  /** Has several ids if several phones created the title. */
  productIds: string[];
  qty: number;
  movements: ShelfMovement[];
  observations: Observation[];
}

/** The physical store. It shares no code with the stock ledger. */
export class Shelves {
  /** Keyed by the code with which the title was created, oldest first. */
  readonly shelvesByCode = new Map<string, Shelf>();
  private readonly shelvesByProductId = new Map<string, Shelf>();

  addProduct(productId: string, code: string): void {
    const emptyShelf: Shelf = { productIds: [], qty: 0, movements: [], observations: [] };
    const shelf = this.shelvesByCode.get(code) ?? emptyShelf;
    shelf.productIds.push(productId);
    this.shelvesByCode.set(code, shelf);
    this.shelvesByProductId.set(productId, shelf);
  }

  getShelf(productId: string): Shelf {
    const shelf = this.shelvesByProductId.get(productId);
    assert(shelf, `product ${productId} exists, but no action created it`);
    return shelf;
  }

  moveCopies(movement: ShelfMovement): void {
    const shelf = this.getShelf(movement.productId);
    shelf.qty += movement.delta;
    shelf.movements.push(movement);
  }

  /**
   * Omits the shelves that do not have exactly one product of their own. That happens if a product
   * was archived, deleted or given another code before a phone's duplicate of that code arrived.
   */
  mapProductsToShelves(resolveAlias: (id: string) => string): Map<string, Shelf> {
    const shelvesByStoredId = new Map<string, Shelf>();
    const ambiguousShelves = new Set<Shelf>();
    for (const [productId, shelf] of this.shelvesByProductId) {
      const storedId = resolveAlias(productId);
      const storedShelf = this.getShelf(storedId);
      shelvesByStoredId.set(storedId, storedShelf);
      if (storedShelf !== shelf || shelf.productIds.some((id) => resolveAlias(id) !== storedId)) {
        ambiguousShelves.add(shelf).add(storedShelf);
      }
    }
    return new Map([...shelvesByStoredId].filter(([, shelf]) => !ambiguousShelves.has(shelf)));
  }
}
