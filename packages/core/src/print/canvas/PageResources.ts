import type { PDFContext, PDFDict, PDFRef } from '@cantoo/pdf-lib';

type ResourceKind = 'ExtGState' | 'Pattern' | 'XObject';

/** The named objects that a page's content refers to. Each is written once. */
export class PageResources {
  private readonly namesByKey = new Map<unknown, string>();
  private readonly refsByKind: Record<ResourceKind, Record<string, PDFRef>> = {
    ExtGState: {},
    Pattern: {},
    XObject: {},
  };

  constructor(private readonly context: PDFContext) {}

  /** The name, as an operand, of the object for `key`, which `createObject` makes on first use. */
  getName(kind: ResourceKind, key: unknown, createObject: () => PDFRef): string {
    let name = this.namesByKey.get(key);
    if (!name) {
      const ref = createObject();
      name = `R${this.namesByKey.size}`;
      this.namesByKey.set(key, name);
      this.refsByKind[kind][name] = ref;
    }
    return `/${name}`;
  }

  getOpacityOperator(opacity: number): string {
    const { context } = this;
    return `${this.getName('ExtGState', opacity, () => context.register(context.obj({ ca: opacity, CA: opacity })))} gs`;
  }

  /** For a symbol or hatch, which needs only opacities. */
  buildDrawingDictionary(): PDFDict {
    return this.context.obj({ ExtGState: this.refsByKind.ExtGState });
  }

  buildPageDictionary(fontRefs: Record<string, PDFRef>): PDFDict {
    return this.context.obj({ ...this.refsByKind, Font: fontRefs });
  }
}
