import { plainNode } from "./plain-node";

const { Firestore } = plainNode.require("firebase-admin/firestore");
const NodePromise = plainNode.require("node:vm").runInThisContext("Promise");

// The server's library takes only Node's own Promise from a transaction, and a test has another.
Firestore.prototype.runPlainTransaction ??= Firestore.prototype.runTransaction;
Firestore.prototype.runTransaction = function (work, options) {
  return this.runPlainTransaction((transaction) => NodePromise.resolve(work(transaction)), options);
};
