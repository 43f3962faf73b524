import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { SkeletonRows } from "../../../components/skeleton-rows";
import { LoadErrorView } from "../../../components/status-view";
import { getErrorMessage } from "../../../core/errors";
import { space } from "../../../theme/tokens";

interface RemoteListProps<Item> {
  query: UseQueryResult<Item[]>;
  /** Shown above the items. */
  description: string;
  errorTitle: string;
  emptyView?: ReactElement;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A list from the server, with its loading and error states and pull-to-refresh. */
export function RemoteList<Item>({
  query,
  description,
  errorTitle,
  emptyView,
  getKey,
  renderItem,
}: RemoteListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  if (query.data === undefined) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {query.error ? (
          <LoadErrorView title={errorTitle} error={query.error} onRetry={refreshList} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollView>
    );
  }
  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyView}
      ListHeaderComponent={
        <View style={styles.header}>
          {query.error && (
            <Notice
              tone="warning"
              title="This list may be out of date"
              message={getErrorMessage(query.error)}
            >
              <Button
                label="Try again"
                variant="secondary"
                isCompact
                isBusy={isRefreshing}
                onPress={refreshList}
              />
            </Notice>
          )}
          {query.data.length > 0 && <AppText color="secondaryText">{description}</AppText>}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  header: { gap: space.md },
});
