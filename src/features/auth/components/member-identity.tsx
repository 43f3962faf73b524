import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Tag } from "../../../components/tag";
import type { Profile } from "../../../core/api/types";
import { cornerRadius, palette, space } from "../../../theme/tokens";
import { ROLE_LABELS } from "../domain/roles";

const AVATAR_SIZE = 48;

interface MemberIdentityProps {
  member: Pick<Profile, "displayName" | "email" | "role">;
  /** Adds a "You" tag. */
  isSelf?: boolean;
}

export function MemberIdentity({ member, isSelf = false }: MemberIdentityProps): ReactElement {
  const [initial = ""] = member.displayName;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="subtitle" color="action" allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{member.displayName}</AppText>
        <AppText color="secondaryText">{member.email}</AppText>
        <View style={styles.tags}>
          <Tag
            label={ROLE_LABELS[member.role]}
            tone={member.role === "admin" ? "info" : "neutral"}
          />
          {isSelf && <Tag label="You" tone="success" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.actionTint,
    borderRadius: cornerRadius.round,
  },
  texts: { flex: 1 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: space.xs },
});
