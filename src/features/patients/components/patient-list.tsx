import PawPrint from "lucide-react-native/icons/paw-print";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useRef, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { SearchField } from "../../../components/search-field";
import { SkeletonRows } from "../../../components/skeleton-rows";
import { LoadErrorView, StatusView } from "../../../components/status-view";
import { space } from "../../../theme/tokens";
import type { PatientSummary } from "../domain/patient";
import { usePatientSearch } from "../store/patient-queries";
import { PatientRow } from "./patient-row";

/** In screen heights: the visible one, and two above and below it. */
const RENDER_WINDOW_SIZE = 5;

interface PatientListProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** Scrolls with the rows. */
  header?: ReactElement;
  excludedPatientId?: string;
  onSelect: (patientId: string) => void;
  /** When given, the empty state has a button that calls it. */
  onCreate?: () => void;
}

/** A search field above the matching patients, which load a page at a time. */
export function PatientList({
  searchText,
  onSearchTextChange,
  header,
  excludedPatientId,
  onSelect,
  onCreate,
}: PatientListProps): ReactElement {
  const listRef = useRef<FlatList<PatientSummary>>(null);
  const search = usePatientSearch(searchText.trim());
  const rows = search.data?.rows.filter((row) => row.id !== excludedPatientId) ?? [];

  function changeSearchText(text: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onSearchTextChange(text);
  }

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetchingNextPage) {
      // Cancelling a running refetch would keep the rows from before the last commit.
      void search.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderEmptyState(): ReactElement {
    if (search.isError) {
      return (
        <LoadErrorView
          title="Could not load patients"
          error={search.error}
          onRetry={() => void search.refetch()}
        />
      );
    }
    if (search.isPending) {
      return <SkeletonRows />;
    }
    if (search.data.text !== "") {
      return (
        <StatusView
          icon={SearchX}
          tone="neutral"
          title="No matching patients"
          message="Check the spelling, or search by record number or breed."
        >
          <Button
            label="Show all patients"
            variant="secondary"
            onPress={() => changeSearchText("")}
          />
        </StatusView>
      );
    }
    return (
      <StatusView
        icon={PawPrint}
        title={
          excludedPatientId === undefined
            ? "No patients yet — add your first patient."
            : "No other patients yet"
        }
        message="Each dog's VHS and VLAS are kept here, study by study."
      >
        {onCreate && <Button label="Add patient" icon={Plus} onPress={onCreate} />}
      </StatusView>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search patients"
          placeholder="Name, record number or breed"
          value={searchText}
          onChangeText={changeSearchText}
        />
        {rows.length > 0 && <ErrorNotice error={search.error} />}
      </View>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(patient) => patient.id}
        renderItem={({ item }) => <PatientRow patient={item} onSelect={onSelect} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={loadNextPage}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  header: { gap: space.sm },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xxl },
});
