import { MINUTE, SECOND } from "@meydan/contracts"
import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"
import { located, type Whereabouts } from "store/position/slice"
import { useDevice } from "./useServices"
import { useAppDispatch, useAppSelector } from "./useStore"

const GOOD_FOR_SORTING = MINUTE
const FRESH = 10 * SECOND

type Position = Whereabouts & {
  /** Asks for permission if need be, then takes a fresh fix. `point` is null without one. */
  locate: () => Promise<Whereabouts>
}

/** Where the user is, if they have allowed it. Renewed when the screen shows; it never prompts. */
export const usePosition = (): Position => {
  const { position } = useDevice()
  const dispatch = useAppDispatch()
  const whereabouts = useAppSelector((state) => state.position)
  const inFront = useAppSelector((state) => state.api.config.focused)

  const find = useCallback(
    async (asking: boolean): Promise<Whereabouts> => {
      const permission = await (asking ? position.askPermission() : position.permission())
      const point =
        permission === "granted"
          ? await position.read(asking ? FRESH : GOOD_FOR_SORTING).catch(() => null)
          : null
      return dispatch(located({ permission, point })).payload
    },
    [position, dispatch],
  )

  useFocusEffect(
    useCallback(() => {
      if (inFront) void find(false)
    }, [find, inFront]),
  )

  return { ...whereabouts, locate: useCallback(() => find(true), [find]) }
}
