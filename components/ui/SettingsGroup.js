import { Children, Fragment } from "react";
import { View } from "react-native";

import AppText from "./AppText";
import Card from "./Card";
import Divider from "./Divider";

/** A card of SettingsRow and SettingsSwitchRow children, with a divider between them. */
export default function SettingsGroup({ title, footer, className = "", children }) {
  return (
    <View className={`gap-2 ${className}`}>
      {title && (
        <AppText role="heading" aria-level={2} variant="label">
          {title}
        </AppText>
      )}
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="ml-[50px]" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <AppText variant="detail" color="foregroundSubtle">
          {footer}
        </AppText>
      )}
    </View>
  );
}
