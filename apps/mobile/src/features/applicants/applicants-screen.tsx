import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ApplicationStatus, type ApplicantDto } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { getVisibleData } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonRows } from '@/components/skeleton';
import { StatusChips } from '@/features/applications/status-chips';
import { countApplications } from '@/features/applications/statuses';
import { isRejectedRequest } from '@/lib/errors';
import { getPageItems } from '@/lib/page';
import { useLastDefined } from '@/lib/use-last-defined';
import { openTab } from '@/navigation/navigation-ref';
import type { ScreenProps } from '@/navigation/route-params';
import { APPLICANT_STATUS_LABELS, describeFilters, type ApplicantListParams } from './applicant-filters';
import { startSequence } from './applicant-sequence';
import { ApplicantRow, ApplicantTableHeader } from './applicant-table';
import { BULK_BAR_HEIGHT, BulkActions } from './bulk-actions';
import { FilterSheet } from './filter-sheet';
import { ListControls } from './list-controls';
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

export function ApplicantsScreen({ route, navigation }: ScreenProps<'Applicants'>): ReactElement {
  const { jobId } = route.params;
  const [params, setParams] = useState<ApplicantListParams>({ sort: 'match' });
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [openSheet, setOpenSheet] = useState<'filter' | 'select'>();

  const query = useApplicantsQuery(jobId, params);
  const data = getVisibleData(query);
  const list = data && { params, firstPage: data.pages[0], applicants: getPageItems(data) };
  // The title and the chips stay in place while another filter loads.
  const summary = useLastDefined(list?.firstPage);
  const isFiltered = params.status !== undefined || describeFilters(params).length > 0;
  const hasControls = summary && !isRejectedRequest(query.error) && (isFiltered || summary.statusCounts.length > 0);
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
      <>
        {index === 0 && (
          <ApplicantTableHeader
            sort={params.sort}
            onSortChange={(sort) => changeParams({ ...params, sort })}
            onSelectPress={() => setOpenSheet('select')}
          />
        )}
        <ApplicantRow
          applicant={applicant}
          selected={isSelected(selection, applicant)}
          selectable={isSelectable(selection, applicant)}
          showsStatus={params.status === undefined}
          isLast={index === applicants.length - 1}
          onToggle={() => setSelection((current) => toggleApplicant(current, applicant))}
          onPress={() => openApplicant(applicant.id, applicants)}
        />
      </>
    );
  }

  const emptyState = isFiltered ? (
    <EmptyState
      compact
      icon="people-outline"
      title="No applicants here"
      message="Nobody matches this status and these filters right now."
      action={{ label: 'Show everyone', variant: 'secondary', onPress: () => changeParams({ sort: params.sort }) }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      badgeIcon="time"
      title="No applicants yet"
      message="They appear here the moment they apply, best match first."
      action={{
        label: 'Find matching candidates',
        variant: 'secondary',
        icon: 'search-outline',
        onPress: () => openTab('Search', { jobId }),
      }}
    />
  );

  return (
    <Screen
      title="Applicants"
      subtitle={summary?.jobTitle}
      query={query}
      scroll={false}
      toolbar={
        hasControls && (
          <StatusChips
            statuses={Object.values(ApplicationStatus)}
            labels={APPLICANT_STATUS_LABELS}
            statusCounts={summary.statusCounts}
            value={params.status}
            onChange={(status) => changeParams({ ...params, status })}
          />
        )
      }
    >
      <PagedList
        key={JSON.stringify(params)}
        query={query}
        extraData={selection}
        getKey={({ id }) => id}
        renderItem={renderApplicant}
        ItemSeparatorComponent={null}
        header={
          hasControls && (
            <ListControls
              jobId={jobId}
              jobTitle={summary.jobTitle}
              params={params}
              canExport={Boolean(list?.applicants.length)}
              onParamsChange={changeParams}
              onFilterPress={() => setOpenSheet('filter')}
            />
          )
        }
        footer={<View style={{ height: BULK_BAR_HEIGHT }} />}
        skeleton={<SkeletonRows count={8} />}
        empty={emptyState}
      />
      {list && (
        <BulkActions
          jobId={jobId}
          target={createBulkTarget(selection, list)}
          selectedCounts={countSelection(selection, list)}
          onClear={() => setSelection(EMPTY_SELECTION)}
        />
      )}
      {list && openSheet === 'select' && <SelectSheet list={list} onSelect={setSelection} onClose={closeSheet} />}
      {summary && openSheet === 'filter' && (
        <FilterSheet params={params} jobSkills={summary.jobSkills} onApply={changeParams} onClose={closeSheet} />
      )}
    </Screen>
  );
}
