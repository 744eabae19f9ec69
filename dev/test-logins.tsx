import { type ReactElement, useState } from "react";
import { ActivityIndicator } from "react-native";

import { useSignIn } from "@/components/sign-in/use-sign-in";
import { Avatar } from "@/components/ui/avatar";
import { InlineError } from "@/components/ui/inline-error";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useAction } from "@/hooks/use-action";
import { colors } from "@/theme";

import { DEMO_LOGINS } from "./demo/logins";
import type { StackAddresses } from "./stack/addresses";
import { readSignInCode } from "./stack/inbox-reader";

/** A tap signs in the real way: it asks for a code, and reads it from the dev inbox. */
export function TestLogins({ stack }: { stack: StackAddresses }): ReactElement {
  const { requestCode, verifyCode } = useSignIn();
  const [chosen, setChosen] = useState("");
  const signIn = useAction(async (email: string) => {
    setChosen(email);
    await requestCode(email);
    await verifyCode(email, await readSignInCode(stack, email));
  });

  return (
    <Section label="Test logins">
      <InlineError message={signIn.problem?.message} />
      <RowGroup>
        {DEMO_LOGINS.map(({ name, email, role }) => (
          <ListRow
            key={email}
            title={name}
            subtitle={role}
            leading={<Avatar name={name} />}
            trailing={
              signIn.isRunning &&
              email === chosen && <ActivityIndicator aria-label="Signing in" color={colors.brand} />
            }
            onPress={() => void signIn.run(email)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
