// saxen ships no type declarations. This is the part of its API that parseXml.ts uses.
declare module 'saxen' {
  interface Handlers {
    openTag: (name: string, getAttributes: () => Record<string, string>) => void;
    closeTag: (name: string) => void;
    text: (encodedText: string) => void;
    cdata: (text: string) => void;
    error: (error: Error) => void;
  }

  export class Parser {
    on<Name extends keyof Handlers>(name: Name, handler: Handlers[Name]): this;
    write(chunk: string): this;
    end(): Error | null;
  }
}
