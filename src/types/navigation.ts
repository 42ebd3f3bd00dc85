import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Where a call's link and an account's mailed link lead, whoever opens them. */
type InviteParams = {
  Invite: { token: string };
  MailedLink: { token: string };
};

export type SignedOutParams = InviteParams & {
  SignIn: undefined;
  MagicLink: { email: string } | undefined;
  ForgotPassword: { email: string } | undefined;
};

export type GuestParams = InviteParams & {
  GuestRoom: undefined;
};

export type TabParams = {
  Calls: undefined;
  /** `open` is the conversation beside the list, on a wide window. */
  Chat: { open?: string } | undefined;
  Gallery: { tag?: string } | undefined;
  Manuals: undefined;
  Profile: undefined;
};

export type MemberParams = InviteParams & {
  Admin: { section?: string } | undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  Room: { sessionId: string; token?: string };
  Conversation: { conversationId: string };
  Manual: { id: string };
  EditManual: { id: string };
  Item: { id: string };
  Annotate: { id: string };
  Session: { sessionId: string };
  Finish: { sessionId: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParams> =
  NativeStackScreenProps<SignedOutParams, Name>;
export type MemberScreenProps<Name extends keyof MemberParams> =
  NativeStackScreenProps<MemberParams, Name>;
export type InviteScreenProps = NativeStackScreenProps<InviteParams, 'Invite'>;
export type MailedLinkScreenProps = NativeStackScreenProps<
  InviteParams,
  'MailedLink'
>;
export type MemberNavigation = NativeStackNavigationProp<MemberParams>;
