// The real pdfmake, loaded by Node itself. It requires ES modules, which Jest's loader can't do.
module.exports = process.getBuiltinModule("node:module").createRequire(__filename)("pdfmake");
