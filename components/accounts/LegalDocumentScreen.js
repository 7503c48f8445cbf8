import { ScrollView, View } from "react-native";

import { useLegalDocumentQuery } from "../../lib/hooks/legal";
import AppText from "../ui/AppText";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";

function DocumentSection({ heading, paragraphs }) {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="section">
        {heading}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} selectable color="foregroundMuted">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}

function DocumentBody({ query }) {
  if (query.isPending) {
    return (
      <SkeletonGroup className="gap-3 px-5 pt-2">
        <SkeletonBlock className="h-9 w-56 rounded-corner7" />
        <SkeletonBlock className="h-4 w-64 rounded-corner7" />
        <SkeletonBlock className="mt-4 h-44 rounded-corner14" />
        <SkeletonBlock className="mt-4 h-44 rounded-corner14" />
      </SkeletonGroup>
    );
  }
  if (!query.data) return <RequestFailedLayout error={query.error} onRetry={query.refetch} />;

  const { title, summary, sections, contactEmail } = query.data;
  return (
    <ScrollView focusable contentContainerClassName="gap-6 px-5 pb-8 pt-2">
      <View className="gap-2">
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText>{summary}</AppText>
      </View>
      {sections.map((section) => (
        <DocumentSection key={section.heading} {...section} />
      ))}
      <DocumentSection heading="Contact" paragraphs={[contactEmail]} />
    </ScrollView>
  );
}

/** @param {{ name: "privacy" | "terms" }} props */
export default function LegalDocumentScreen({ name }) {
  const query = useLegalDocumentQuery(name);

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader fallbackHref="/profile" />
      <DocumentBody query={query} />
    </Screen>
  );
}
