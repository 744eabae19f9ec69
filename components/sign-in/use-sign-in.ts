import { MAIL_CALL } from "@/domain/operations/operation";
import { useCall } from "@/hooks/use-call";
import { useSession } from "@/hooks/use-session";
import { signInWithToken } from "@/services/auth.service";
import { findOrMakeDeviceKey, forgetSignIn } from "@/sync/kept-sign-in";

export interface SignIn {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
}

export function useSignIn(): SignIn {
  const { firebase, files, newId } = useSession().services;
  const call = useCall();

  return {
    async requestCode(email) {
      const deviceKey = await findOrMakeDeviceKey(files, newId);
      await call("requestSignInCode", { email, deviceKey }, MAIL_CALL);
    },
    async verifyCode(email, code) {
      const deviceKey = await findOrMakeDeviceKey(files, newId);
      const { token } = await call("verifySignInCode", { email, code, deviceKey });
      await signInWithToken(firebase, token);
      await forgetSignIn(files);
    },
  };
}
