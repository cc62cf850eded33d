const ProfileScreen = (): null => null

export default ProfileScreen
