import {
  campaignDraftSchema,
  campaignFiguresSchema,
  campaignOfferSchema,
  campaignQuerySchema,
  campaignSchema,
  campaignSwitchSchema,
  idParamsSchema,
  nearestRewardSchema,
  pageQuerySchema,
  pageSchema,
  takeDownSchema,
} from "@meydan/contracts"
import { endpoint } from "../../../http/endpoint.ts"
import { readFigures } from "./figures.ts"
import {
  findNearestReward,
  listCampaignsForStaff,
  listOffers,
  listOwnCampaigns,
  readOffer,
} from "./read.ts"
import { takeDownCampaign } from "./take-down.ts"
import { editCampaign, publishCampaign, switchCampaign } from "./write.ts"

export const campaignEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/campaigns",
      summary: "Campaigns on offer, newest first",
      access: "public",
      query: campaignQuerySchema,
      reply: pageSchema(campaignSchema),
    },
    ({ deps, query }) => listOffers(deps, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/campaigns/nearest-reward",
      summary: "The reward that the caller's balance is closest to reaching",
      access: "signedIn",
      reply: nearestRewardSchema,
    },
    ({ deps, caller }) => findNearestReward(deps, caller),
  ),
  endpoint(
    {
      method: "get",
      path: "/campaigns/{id}",
      summary: "A campaign, with how many of its vouchers the caller has had",
      access: "anyone",
      params: idParamsSchema,
      reply: campaignOfferSchema,
    },
    ({ deps, caller, params }) => readOffer(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "post",
      path: "/campaigns",
      summary: "Publish a campaign",
      access: "merchant",
      body: campaignDraftSchema,
      reply: campaignSchema,
      status: 201,
    },
    ({ deps, caller, body, language }) => publishCampaign(deps, caller, body, language),
  ),
  endpoint(
    {
      method: "put",
      path: "/campaigns/{id}",
      summary: "Change one of the caller's campaigns. Vouchers keep the terms they were bought on",
      access: "merchant",
      params: idParamsSchema,
      body: campaignDraftSchema,
      reply: campaignSchema,
    },
    ({ deps, caller, params, body, language }) =>
      editCampaign(deps, caller, params.id, body, language),
  ),
  endpoint(
    {
      method: "patch",
      path: "/campaigns/{id}",
      summary: "Pause or resume one of the caller's campaigns",
      access: "merchant",
      params: idParamsSchema,
      body: campaignSwitchSchema,
      reply: campaignSchema,
    },
    ({ deps, caller, params, body }) => switchCampaign(deps, caller, params.id, body.active),
  ),
  endpoint(
    {
      method: "get",
      path: "/merchant/campaigns",
      summary: "All of the caller's campaigns, newest first",
      access: "merchant",
      query: pageQuerySchema,
      reply: pageSchema(campaignSchema),
    },
    ({ deps, caller, query }) => listOwnCampaigns(deps, caller, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/merchant/campaigns/{id}",
      summary: "Vouchers issued, redeemed and expired for one of the caller's campaigns",
      access: "merchant",
      params: idParamsSchema,
      reply: campaignFiguresSchema,
    },
    ({ deps, caller, params }) => readFigures(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "get",
      path: "/staff/campaigns",
      summary: "Every campaign that has not ended, newest first",
      access: "staff",
      query: pageQuerySchema,
      reply: pageSchema(campaignSchema),
    },
    ({ deps, query }) => listCampaignsForStaff(deps, query),
  ),
  endpoint(
    {
      method: "post",
      path: "/campaigns/{id}/take-down",
      summary: "Take a campaign down for good, and tell its merchant why",
      access: "staff",
      params: idParamsSchema,
      body: takeDownSchema,
      reply: campaignSchema,
    },
    ({ deps, caller, params, body }) => takeDownCampaign(deps, caller, params.id, body),
  ),
]
