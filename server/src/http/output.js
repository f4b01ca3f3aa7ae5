import compileSerializer from 'fast-json-stringify';

/** Writes replies by their routes' schemas, each compiled on first use to keep the start quick. */
export function writeOutput(app) {
  app.setSerializerCompiler(({ schema }) => {
    let serialize;
    return (reply) => (serialize ??= compileSerializer(schema))(reply);
  });
}
