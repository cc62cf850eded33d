const TasksSection = (): null => null

export default TasksSection
