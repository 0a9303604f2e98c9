import { useState } from "react";
import { useDispatch } from "react-redux";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import AreaPreview from "../../../components/composites/AreaPreview";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import TownPicker from "../../../components/composites/TownPicker";
import Card from "../../../components/primitives/Card";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOperationQuery } from "../../../store/hooks/useOperationQuery";
import { openHelp } from "../../../store/overlaySlice";
import { formatDistance } from "../../../utils/distances";
import GroupBlockerNotice from "./GroupBlockerNotice";
import GroupCard from "./GroupCard";
import { getGroupMembershipsQuery } from "./queries";

function SearchResultRow({ row: group, memberships }) {
  const { countryCode } = useAccount();
  const distanceText = `${formatDistance(group.distanceKm, countryCode)} away`;
  return (
    <GroupCard
      groupId={group.id}
      name={group.name}
      subtitle={[distanceText, group.townName].filter(Boolean).join(" · ")}
      description={group.description}
      status={memberships.find(({ groupId }) => groupId === group.id)?.status}
    />
  );
}

export default function FindGroups() {
  const dispatch = useDispatch();
  const { businessId, business } = useAccount();
  const [locality, setLocality] = useState({
    ...business.serviceArea,
    townName: business.townName ?? "Your service area",
  });
  const position = { lat: locality.lat, lng: locality.lng };
  const search = useOperationQuery("searchGroups", { position });
  const memberships = useList(getGroupMembershipsQuery(businessId)).rows;

  const groups = (search.data?.groups ?? []).map((group) => ({ ...group, id: group.groupId }));
  const localityName = locality.townName ?? "Your location";
  const countText = formatCount(groups.length, "group");

  const header = (
    <>
      <TownPicker
        label="Search near"
        valueLabel={localityName}
        explanation="Sentby reads your location once, to find groups near you."
        onSelect={setLocality}
      />
      {groups.length > 0 ? (
        <>
          <Card padded={false}>
            <AreaPreview
              label={`Map: ${countText} near ${localityName}`}
              center={position}
              markers={groups.map(({ id, name, area }) => ({ id, title: name, ...area }))}
            />
          </Card>
          <GroupBlockerNotice />
          <Section title={countText} detail="Nearest first" />
        </>
      ) : null}
    </>
  );

  return (
    <Screen title="Find groups" scroll={false} width="form">
      <PagedList
        list={{ ...search, rows: groups }}
        rowComponent={SearchResultRow}
        rowProps={{ memberships }}
        header={header}
        empty={{
          icon: "map-outline",
          title: "No groups here yet",
          message: "Try another town. If your chamber is missing, tell us and we’ll look into it.",
          action: { label: "Tell us", variant: "tonal", onPress: () => dispatch(openHelp()) },
        }}
      />
    </Screen>
  );
}
