// @types/papaparse references Node's globals, which would hide uses of APIs that Hermes lacks.
declare module 'papaparse' {
  const papaparse: {
    unparse(rows: readonly (readonly unknown[])[], config: { escapeFormulae: RegExp }): string;
  };
  export default papaparse;
}
