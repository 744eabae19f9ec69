import { permissions } from "./permissions";
import { phoneState } from "./phone-state";

interface Person {
  name: string;
  emails: string[];
}

const state = phoneState(() => ({ picked: null as Person | null }));

/** The system's contact picker. Unless told otherwise, the user closes it. */
export const contacts = {
  willPick(person: Person) {
    state.picked = person;
  },
};

class Contact {
  constructor(private readonly person: Person) {}

  static async presentPicker() {
    return state.picked && new Contact(state.picked);
  }

  async getFullName() {
    return (await this.read()).name;
  }

  async getEmails() {
    return (await this.read()).emails.map((address) => ({ id: address, label: "work", address }));
  }

  private async read() {
    const { granted } = await permissions.contacts.get();
    if (!granted) throw new Error("Missing contacts permission");
    return this.person;
  }
}

export const nativeModule = {
  Contact,
  getPermissionsAsync: permissions.contacts.get,
  requestPermissionsAsync: permissions.contacts.request,
};
