import { MINUTE, SECOND } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import Megaphone from "lucide-react-native/icons/megaphone"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import RequestRow from "screens/requests/components/RequestRow"
import { requestsApi, useOwnRequestsInfiniteQuery } from "services/api/requests"
import DraftCard from "./components/DraftCard"
import { useUnsentDrafts } from "./useUnsentDrafts"

const CivicRequestsScreen = ({ navigation }: ScreenProps<"CivicRequests">): ReactElement => {
  const { t } = useTranslation()
  const query = useOwnRequestsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })
  const drafts = useUnsentDrafts(query.currentData?.pages)
  const prefetch = requestsApi.usePrefetch("civicRequest", { ifOlderThan: MINUTE / SECOND })
  useRefetchOnReturn(query)

  const draftCards = (
    <View>
      {drafts.map((draft) => (
        <DraftCard key={draft.key} draft={draft} />
      ))}
    </View>
  )

  return (
    <Screen
      layout="fixed"
      title={t("requests_title")}
      updatedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          large
          icon={Plus}
          label={t("request_new")}
          onPress={() => navigation.navigate("NewCivicRequest")}
        />
      }
    >
      {query.currentData ? (
        <PagedList
          query={query}
          header={draftCards}
          renderItem={(request) => (
            <RequestRow
              request={request}
              onPress={() => navigation.navigate("CivicRequest", { id: request.id })}
            />
          )}
          onItemSeen={({ id }) => void prefetch(id)}
          empty={
            <EmptyState
              icon={Megaphone}
              title={t("requests_empty_title")}
              text={t("requests_empty_hint")}
            />
          }
        />
      ) : (
        // Drafts are on the phone, so they show even when the list cannot be loaded.
        <ScrollView tabIndex={0} contentContainerClassName="grow">
          {draftCards}
          <QueryView query={query}>{() => null}</QueryView>
        </ScrollView>
      )}
    </Screen>
  )
}

export default CivicRequestsScreen
