import { getStayPrice, sumPrices } from "@faunaday/shared/domains/billing/selectors/prices";
import {
  buildStayCreation,
  buildStayUpdate,
} from "@faunaday/shared/domains/boarding/actions/stays";
import {
  formatAvailabilityRejection,
  formatNightCount,
} from "@faunaday/shared/domains/boarding/formatters/stays";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import type { StayFormValues } from "@faunaday/shared/domains/boarding/schemas/stay";
import {
  planGuestStays,
  type GuestPlan,
} from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { assignSeriesId } from "@faunaday/shared/domains/scheduling/actions/series";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { toInstantMs, toLocalDate } from "@faunaday/shared/time/time";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Scissors from "lucide-react-native/icons/scissors";
import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { PastBookingNotice } from "@/components/forms/PastBookingNotice";
import { SERVER_ERROR_TYPE } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Notice } from "@/components/ui/Notice";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { DebtNotice } from "@/features/billing/DebtNotice";
import { PlannedStayPriceCard } from "@/features/billing/prices/PlannedStayPriceCard";
import { useAmountLabel } from "@/features/billing/useCurrency";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { BoxSelection } from "./BoxSelection";
import { CareNotesField } from "./CareNotesField";
import { GuestCareFields } from "./GuestCareFields";
import { GuestNotices } from "./GuestNotices";
import { GuestPicker } from "./GuestPicker";
import { StayDateFields } from "./StayDateFields";
import { useStayForm } from "./useStayForm";
import { VacancyNotice } from "./VacancyNotice";
import { getGroomEditorRoute, type StayPrefill } from "../navigation";
import { NoBoxesCard } from "../NoBoxes";
import { useBoxLocation } from "../stayHooks";

interface StayEditorScreenProps {
  stayId?: string;
  prefill?: StayPrefill;
}

function PlanSummary({
  plans,
  timezone,
}: {
  plans: readonly GuestPlan[];
  timezone: string;
}): ReactNode {
  const [plan] = plans;
  const firstStay = plan?.stays[0];
  const total = useAmountLabel((cache) =>
    sumPrices(
      plans.flatMap(({ stays }) => stays.map((stay) => getStayPrice(cache, stay).totalMinor)),
    ),
  );
  if (!plan || !firstStay) return null;
  return (
    <>
      <Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {joinDetails(
          total,
          firstStay.kind === "daycare"
            ? t("units.days", { count: plan.stays.length })
            : formatNightCount(firstStay, timezone),
        )}
      </Text>
      <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {plans.length > 1
          ? t("boarding.editor.guestCount", { count: plans.length })
          : plan.availability.selectedBox?.box.name}
      </Text>
    </>
  );
}

export function StayEditorScreen({ stayId, prefill = {} }: StayEditorScreenProps): ReactNode {
  const editor = useRecordEditor("stays", stayId);
  const { savedRecord: savedStay, initialRecord: initialStay } = editor;
  const location = useBoxLocation(initialStay?.boxId ?? prefill.boxId);
  const { timezone } = location;
  const { form, schedule, changeValues, selectGuests } = useStayForm({
    editor,
    prefill,
    timezone,
  });
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const animalsError = errors.animalIds?.message;
  const savedAnimal = useRecord("animals", savedStay?.animalId);
  const nowMs = useNowMs();
  const currentPlans = useCacheSelector((cache) =>
    planGuestStays(cache, schedule, { savedStay, location, nowMs }),
  );
  // While the screen closes, the cache has the new stays, and the plans would conflict with them.
  const [submittedPlans, setSubmittedPlans] = useState<GuestPlan[]>();
  const plans =
    submittedPlans && (isSubmitting || isSubmitSuccessful) ? submittedPlans : currentPlans;
  const isOpen = !savedStay || isOpenStay(savedStay);
  const hasBox = useCacheSelector(
    (cache) =>
      savedStay !== undefined ||
      cache.listByField("boxes", "locationId", location.id).some(({ active }) => active),
  );
  const access = useAccess();
  const canAddGroom = !savedStay && access.grooming && access.calendar;
  const firstStay = plans[0]?.stays[0];
  const isArrivalDateNew =
    !savedStay || toLocalDate(savedStay.plannedIn, timezone) !== schedule.arrivalDate;
  const [rejection] = compact(plans.map((plan) => formatAvailabilityRejection(plan.availability)));

  async function saveStays({ careNotes, careLines }: StayFormValues): Promise<void> {
    setSubmittedPlans(currentPlans);
    const mutations = currentPlans
      .flatMap((plan) => assignSeriesId(plan.stays))
      .map((stay) => ({
        ...stay,
        careNotes: careNotes[stay.animalId] ?? "",
        careLines: careLines[stay.animalId] ?? stay.careLines,
      }))
      .map((stay, index) =>
        savedStay
          ? buildStayUpdate(savedStay, stay)
          : buildStayCreation({ ...stay, id: index === 0 ? editor.recordId : generateId() }),
      );
    await editor.saveMutation(mutations[0], ...mutations.slice(1));
    showSnackbar(
      savedStay ? t("boarding.saved") : t("boarding.reserved", { count: mutations.length }),
    );
    if (schedule.addsGroom && firstStay) router.replace(getGroomEditorRoute(firstStay, timezone));
    else goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;

  return (
    <FormScreen
      title={t(savedStay ? "boarding.editStay" : "boarding.newStay")}
      form={form}
      draftKey={`stay:${stayId ?? location.id}:${[prefill.animalId, prefill.boxId, prefill.date].join()}`}
      summary={firstStay && <PlanSummary plans={plans} timezone={timezone} />}
      disabledReason={firstStay && rejection}
      onSubmit={saveStays}
    >
      {!hasBox && <NoBoxesCard />}
      {isOpen ? (
        <StayDateFields schedule={schedule} isNewStay={!initialStay} onChange={changeValues} />
      ) : (
        <Notice tone="neutral" icon={Lock} title={t("boarding.editor.closed")} />
      )}
      {errors.departureDate?.type === SERVER_ERROR_TYPE && (
        <FieldError message={errors.departureDate.message} />
      )}
      {isArrivalDateNew && (
        <PastBookingNotice
          kind="stay"
          cutoffMs={toInstantMs(schedule.arrivalDate, "24:00", timezone)}
        />
      )}
      {hasBox && !savedStay && <VacancyNotice schedule={schedule} location={location} />}
      {savedAnimal && (
        <ListCard>
          <AnimalListItem animal={savedAnimal} />
        </ListCard>
      )}
      {!savedStay && (
        <GuestPicker animalIds={schedule.animalIds} error={animalsError} onChange={selectGuests} />
      )}
      {isOpen && hasBox && firstStay && (
        <>
          <BoxSelection plans={plans} onChange={(boxIds) => changeValues({ boxIds })}>
            {canAddGroom && (
              <View className="px-cardPadding py-3">
                <SwitchRow
                  label={t("boarding.detail.addGroom")}
                  description={t("boarding.detail.addGroomHint")}
                  leading={<IconBadge icon={Scissors} />}
                  value={schedule.addsGroom}
                  onChange={(addsGroom) => changeValues({ addsGroom })}
                />
              </View>
            )}
          </BoxSelection>
          <GuestNotices plans={plans} timezone={timezone} />
          <PlannedStayPriceCard
            stays={plans.flatMap(({ stays }) => stays)}
            onChange={(priceMinor) => changeValues({ priceMinor })}
          />
          {!savedStay && <DebtNotice clientId={firstStay.clientId} />}
        </>
      )}
      {!savedStay &&
        plans.map(({ animalId }) => (
          <GuestCareFields
            key={animalId}
            animalId={animalId}
            schedule={schedule}
            hasMultipleGuests={plans.length > 1}
            form={form}
          />
        ))}
      {plans.map(({ animalId }) => (
        <CareNotesField
          key={animalId}
          animalId={animalId}
          hasMultipleGuests={plans.length > 1}
          form={form}
        />
      ))}
      <TextConflictNotice recordId={editor.recordId} field="careNotes" />
    </FormScreen>
  );
}
