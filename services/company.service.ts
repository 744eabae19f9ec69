import { collection, type CollectionReference, doc } from "firebase/firestore";

import { companySchema } from "@/domain/company/company";
import { memberSchema } from "@/domain/company/member";
import { projectSchema } from "@/domain/holders/project";
import { byId, type Mirror } from "@/domain/mirror/mirror";
import { oldestFirst } from "@/domain/records/ordering";
import { transferSchema } from "@/domain/records/records";
import { categorySchema } from "@/domain/tools/category";

import type { FirebaseClient } from "./firebase";
import { type Stop, stopAll, watchDocument, watchQuery } from "./listen";

export function companyCollection(
  { firestore }: FirebaseClient,
  companyId: string,
  name: string,
): CollectionReference {
  return collection(firestore, "companies", companyId, name);
}

/** Watches everything that is mirrored but the tools. */
export function watchCompany(
  firebase: FirebaseClient,
  companyId: string,
  onChange: (part: Partial<Mirror>) => void,
): Stop {
  const under = (name: string): CollectionReference => companyCollection(firebase, companyId, name);

  return stopAll([
    watchDocument(doc(firebase.firestore, "companies", companyId), companySchema, (company) => {
      if (company) onChange({ company });
    }),
    watchQuery(under("members"), memberSchema, (all) => onChange({ members: byId(all) })),
    watchQuery(under("projects"), projectSchema, (all) => onChange({ projects: byId(all) })),
    watchQuery(under("categories"), categorySchema, (all) => onChange({ categories: byId(all) })),
    watchQuery(under("requests"), transferSchema, (all) =>
      onChange({ requests: all.sort(oldestFirst) }),
    ),
  ]);
}
