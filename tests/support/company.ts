import { DEFAULT_LOCALE } from "@/domain/language/locale";
import { photoKeyFor } from "@/domain/photos/photo-keys";
import { companyData } from "@/functions/collections";
import { claimCodes } from "@/functions/shared/code-claims";
import { saveTool } from "@/functions/shared/tools";
import { saveUser } from "@/functions/sign-in/accounts";

import { times, uniqueId } from "./backend";
import { aCategory, aCompany, aMember, aPerson, aProject, aTool } from "./builders";

async function commit({ db }, write) {
  const batch = db.batch();
  const result = write(batch);
  await batch.commit();
  return result;
}

async function store(collection, value) {
  await collection.doc(value.id).set(value);
  return value;
}

/** A new photo key under the member's own prefix. */
export const photoBy = (member) =>
  photoKeyFor({ companyId: member.companyId, userId: member.id }, uniqueId("photo"));

/** Someone who has signed in, and by default is in no company. */
export async function makeUser(backend, { id = uniqueId("user"), ...fields } = {}) {
  const user = {
    id,
    email: `${id}@example.com`,
    companyId: null,
    isSupportStaff: false,
    locale: DEFAULT_LOCALE,
    ...fields,
  };
  await commit(backend, (batch) => saveUser(batch, backend.db, user));
  return user;
}

/** A fresh free company with an admin, Olga Marsh, and a field employee, Ana Reyes. */
export async function makeCompany(backend, companyFields = {}) {
  const companyId = uniqueId("company");
  const data = companyData(backend.db, companyId);

  async function addMember(fields = {}) {
    const member = aMember({ id: uniqueId("member"), companyId, name: "Ben Okafor", ...fields });
    const { id, email, active } = member;
    await makeUser(backend, { id, email, companyId: active ? companyId : null });
    return store(data.members, member);
  }

  const [admin, field] = await Promise.all([
    addMember({ name: "Olga Marsh", role: "admin" }),
    addMember({ name: "Ana Reyes" }),
    data.company.set(aCompany({ id: companyId, ...companyFields })),
  ]);

  /** Stores tools as the server would, with their code claims, but no activity. */
  const addTools = (fieldsOfEach) =>
    commit(backend, (batch) =>
      fieldsOfEach.map((fields) => {
        const defaults = { id: uniqueId("tool"), companyId, createdBy: admin.id, revision: 0 };
        const tool = saveTool(batch, data, aTool({ ...defaults, ...fields }));
        claimCodes(batch, data, tool);
        return tool;
      }),
    );

  return {
    id: companyId,
    data,
    admin,
    field,
    addMember,
    addTools,
    addTool: async (fields = {}) => (await addTools([fields]))[0],
    /** Adds this many plain tools. */
    fillWithTools: (count, fields = {}) =>
      addTools(times(count, () => ({ name: "Shovel", ...fields }))),
    countActiveTools: async () =>
      (await data.tools.where("retirement", "==", null).count().get()).data().count,
    addProject: (fields = {}) =>
      store(
        data.projects,
        aProject({ id: uniqueId("project"), companyId, createdBy: admin.id, ...fields }),
      ),
    addPerson: (fields = {}) =>
      store(
        data.people,
        aPerson({ id: uniqueId("person"), companyId, createdBy: admin.id, ...fields }),
      ),
    addCategory: (fields = {}) =>
      store(data.categories, aCategory({ id: uniqueId("category"), companyId, ...fields })),
    update: (fields) => data.company.update(fields),
    read: async () => (await data.company.get()).data(),
    readTool: async (toolId) => (await data.tools.doc(toolId).get()).data(),
    /** Every document of "members", "projects", "categories", "tools", "requests" or "activity". */
    list: async (name) => (await data[name].get()).docs.map((document) => document.data()),
    /** For `signInWithCustomToken`. */
    tokenFor: (member) => backend.auth.createCustomToken(member.id),
  };
}
