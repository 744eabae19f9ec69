import { assertFails } from "@firebase/rules-unit-testing";
import { doc, getDoc } from "firebase/firestore";

import { idOf, setUpWorld } from "./world";

const { seed, as } = setUpWorld();
const OUTSIDER = "another company's admin";
const theirDocument = `companies/acme/people/${idOf(OUTSIDER)}`;

test.each(["companies/acme", "companies/acme/tools/saw", theirDocument])(
  "a person's document under someone's user id does not let them read %s",
  async (path) => {
    await seed({ [theirDocument]: { role: "admin", active: true } });

    await assertFails(getDoc(doc(as(OUTSIDER), path)));
  },
);
