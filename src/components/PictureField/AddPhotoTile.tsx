import AppText from "components/AppText/AppText"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import MenuRow from "components/MenuRow/MenuRow"
import Sheet from "components/Sheet/Sheet"
import Tap from "components/Tap/Tap"
import type { KeptPhoto } from "device/Device"
import { useDevice } from "hooks/useServices"
import { useToast } from "hooks/useToast"
import Camera from "lucide-react-native/icons/camera"
import CameraOff from "lucide-react-native/icons/camera-off"
import Images from "lucide-react-native/icons/images"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { colors } from "theme"

type Props = { room: number; onPicked: (photos: KeptPhoto[]) => void }

/** Offers the camera and the gallery. Whoever takes the photos must discard them in the end. */
const AddPhotoTile = ({ room, onPicked }: Props): ReactElement => {
  const { t } = useTranslation()
  const device = useDevice()
  const toast = useToast()
  const [showing, setShowing] = useState<"sources" | "blocked" | null>(null)
  const close = (): void => setShowing(null)

  const pick = (source: "camera" | "gallery"): void => {
    close()
    device.photos.pick(source, room).then(
      (photos) => (photos === "blocked" ? setShowing("blocked") : onPicked(photos)),
      () => toast(t("media_pick_failed")),
    )
  }

  return (
    <>
      {room > 0 && (
        <Tap
          onPress={() => setShowing("sources")}
          className="min-h-20 min-w-[5rem] flex-1 items-center justify-center gap-1 rounded-box border border-dashed border-accent bg-accentWash p-2"
        >
          <Camera size={24} strokeWidth={1.6} color={colors.accent} />
          <AppText variant="caption" weight={600} tone="accent" className="text-center">
            {t("media_add")}
          </AppText>
        </Tap>
      )}
      <Sheet open={showing === "sources"} onClose={close} title={t("media_add")}>
        <MenuRow icon={Camera} label={t("media_camera")} onPress={() => pick("camera")} />
        <MenuRow icon={Images} label={t("media_gallery")} onPress={() => pick("gallery")} />
      </Sheet>
      <ConfirmDialog
        open={showing === "blocked"}
        onClose={close}
        icon={CameraOff}
        title={t("media_blocked_title")}
        text={t("media_blocked_hint")}
        confirmLabel={t("open_settings")}
        onConfirm={() => {
          close()
          void device.openSettings()
        }}
      />
    </>
  )
}

export default AddPhotoTile
