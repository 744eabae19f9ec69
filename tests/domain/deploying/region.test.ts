import { inMemoryPersistence } from "firebase/auth";

import { FUNCTIONS_REGION } from "@/domain/operations/region";
import { createFunctions } from "@/functions/create-functions";
import { createFirebaseClient } from "@/services/firebase";

test("the callable and every trigger are deployed to one region", () => {
  const { api, ...groups } = createFunctions(() => null);

  const all = [api, ...Object.values(groups).flatMap(Object.values)];

  expect(new Set(all.map((entry) => entry.__endpoint.region).flat())).toEqual(
    new Set([FUNCTIONS_REGION]),
  );
});

test("the app calls that region", () => {
  const options = { projectId: "demo-toolhand", apiKey: "test" };

  const { functions } = createFirebaseClient(options, inMemoryPersistence);

  expect(functions.region).toBe(FUNCTIONS_REGION);
});
