import { callOperation } from "@/services/api.service";

import { aSite, phoneOf } from "./support";

test("a field that is undefined is left out of a call, and so clears nothing", async () => {
  const { company, olga, drill } = await aSite();
  const { firebase } = (await phoneOf(olga)).workspace.server;
  const changes = { name: "Big drill", serialNumber: undefined };

  await callOperation(firebase, company.id, "editTool", { toolId: drill.id, changes });

  expect((await company.readTool(drill.id)).serialNumber).toBe("DW-4471");
});
