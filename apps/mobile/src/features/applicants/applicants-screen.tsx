import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ApplicantDto } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/icon-button';
import { PagedList } from '@/components/paged-list';
import { getVisibleData } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { countApplications } from '@/features/applications/statuses';
import { useMarkJobRead } from '@/features/notifications/queries';
import { isRejectedRequest } from '@/lib/errors';
import { getPageItems } from '@/lib/page';
import { useLastDefined } from '@/lib/use-last-defined';
import type { ScreenProps } from '@/navigation/route-params';
import { ApplicantFilterSheet } from './applicant-filter-sheet';
import { DEFAULT_SORT, describeFilters, type ApplicantListParams } from './applicant-filters';
import { ApplicantRow } from './applicant-row';
import { startSequence } from './applicant-sequence';
import { BulkActions } from './bulk-actions';
import { NoApplicants, NoFilterResults } from './empty-applicants';
import { ExportButton } from './export-button';
import { FilterChips } from './filter-chips';
import { useApplicantsQuery } from './queries';
import { SelectSheet } from './select-sheet';
import {
  countSelection,
  createBulkTarget,
  EMPTY_SELECTION,
  isSelectable,
  isSelected,
  toggleApplicant,
} from './selection';
import { ChipsSkeleton, TableSkeleton } from './skeletons';
import { TableHeader } from './table-header';

function JobApplicants({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation();
  const [params, setParams] = useState<ApplicantListParams>({ sort: DEFAULT_SORT });
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [openSheet, setOpenSheet] = useState<'filter' | 'select'>();
  const [bulkBarHeight, setBulkBarHeight] = useState(0);

  const query = useApplicantsQuery(jobId, params);
  const data = getVisibleData(query);
  const list = data && { params, firstPage: data.pages[0], applicants: getPageItems(data) };
  // The title and the chips stay in place while another filter loads.
  const summary = useLastDefined(list?.firstPage);
  const isFiltered = params.status !== undefined || describeFilters(params).length > 0;
  const hasControls = summary && !isRejectedRequest(query.error) && (isFiltered || summary.statusCounts.length > 0);
  const hasRows = Boolean(list?.applicants.length);
  const closeSheet = (): void => setOpenSheet(undefined);

  function changeParams(nextParams: ApplicantListParams): void {
    setParams(nextParams);
    setSelection(EMPTY_SELECTION);
  }

  function openApplicant(applicationId: string, applicants: ApplicantDto[]): void {
    startSequence({
      params,
      ids: applicants.map(({ id }) => id),
      nextCursor: data?.pages.at(-1)?.nextCursor ?? null,
      totalCount: countApplications(summary?.statusCounts ?? [], params.status),
    });
    navigation.navigate('ApplicantDetail', { jobId, applicationId });
  }

  function renderApplicant(applicant: ApplicantDto, index: number, applicants: ApplicantDto[]): ReactElement {
    return (
      <ApplicantRow
        applicant={applicant}
        selected={isSelected(selection, applicant)}
        selectable={isSelectable(selection, applicant)}
        showsStatus={params.status === undefined}
        isLast={index === applicants.length - 1}
        onToggle={() => setSelection((current) => toggleApplicant(current, applicant))}
        onPress={() => openApplicant(applicant.id, applicants)}
      />
    );
  }

  return (
    <Screen
      title="Applicants"
      subtitle={summary?.jobTitle}
      query={query}
      scroll={false}
      hidesBell
      headerRight={
        hasControls && (
          <>
            <ExportButton jobId={jobId} jobTitle={summary.jobTitle} params={params} disabled={!hasRows} />
            <IconButton icon="options-outline" label="Sort and filter" onPress={() => setOpenSheet('filter')} />
          </>
        )
      }
      toolbar={
        hasControls ? (
          <FilterChips params={params} statusCounts={summary.statusCounts} onChange={changeParams} />
        ) : (
          query.isLoading && <ChipsSkeleton />
        )
      }
    >
      {(hasRows || query.isLoading) && (
        <TableHeader
          sort={params.sort}
          onSortChange={(sort) => changeParams({ ...params, sort })}
          onSelectPress={() => setOpenSheet('select')}
        />
      )}
      <PagedList
        key={JSON.stringify(params)}
        query={query}
        extraData={selection}
        getKey={({ id }) => id}
        renderItem={renderApplicant}
        ItemSeparatorComponent={null}
        footer={<View style={{ height: bulkBarHeight }} />}
        skeleton={<TableSkeleton />}
        empty={
          isFiltered ? (
            <NoFilterResults onClear={() => changeParams({ sort: params.sort })} />
          ) : (
            <NoApplicants jobId={jobId} />
          )
        }
      />
      {list && (
        <BulkActions
          jobId={jobId}
          target={createBulkTarget(selection, list)}
          selectedCounts={countSelection(selection, list)}
          onClear={() => setSelection(EMPTY_SELECTION)}
          onHeightChange={setBulkBarHeight}
        />
      )}
      {list && openSheet === 'select' && <SelectSheet list={list} onSelect={setSelection} onClose={closeSheet} />}
      {summary && openSheet === 'filter' && (
        <ApplicantFilterSheet
          params={params}
          jobSkills={summary.jobSkills}
          onApply={changeParams}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function ApplicantsScreen({ route }: ScreenProps<'Applicants'>): ReactElement {
  const { jobId } = route.params;
  const { mutate: markJobRead } = useMarkJobRead();
  useEffect(() => markJobRead(jobId), [jobId, markJobRead]);

  // A notification about another job reuses this screen, and a selection must not carry over to that job.
  return <JobApplicants key={jobId} jobId={jobId} />;
}
