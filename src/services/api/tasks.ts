import type { ManagedTask, Quiz, QuizAnswer, Task, TaskContent } from "@meydan/contracts"
import { api, keptOffline } from "./base"
import { saving } from "./saving"

export const tasksApi = api
  .enhanceEndpoints({ addTagTypes: ["Tasks", "Quiz", "Places", "Me"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getTasks: build.query<Task[], void>({
        ...keptOffline,
        query: () => "/tasks",
        // Any action that changes the balance ("Me") may also change a task's progress.
        providesTags: ["Tasks", "Places", "Me"],
      }),
      getQuiz: build.query<Quiz, string>({
        query: (id) => `/tasks/${id}/quiz`,
        providesTags: ["Quiz"],
      }),
      getManagedTasks: build.query<ManagedTask[], void>({
        query: () => "/staff/tasks",
        providesTags: ["Tasks", "Places"],
      }),
    }),
  })

const taskMutationsApi = tasksApi.injectEndpoints({
  endpoints: (build) => ({
    answerQuiz: build.mutation<Quiz, QuizAnswer & { id: string }>({
      query: ({ id, ...data }) => ({ method: "post", url: `/tasks/${id}/answers`, data }),
      onQueryStarted: async ({ id }, { dispatch, queryFulfilled }) => {
        const quiz = (await queryFulfilled.catch(() => null))?.data
        if (quiz) dispatch(tasksApi.util.updateQueryData("getQuiz", id, () => quiz))
      },
    }),
    saveTask: build.mutation<ManagedTask, { id?: string; content: TaskContent }>({
      query: ({ id, content }) => saving("/tasks", id, content),
      invalidatesTags: ["Tasks", "Quiz"],
    }),
    deleteTask: build.mutation<void, string>({
      query: (id) => ({ method: "delete", url: `/tasks/${id}` }),
      invalidatesTags: ["Tasks"],
    }),
  }),
})

export const {
  useGetTasksQuery,
  useGetQuizQuery,
  useGetManagedTasksQuery,
  useAnswerQuizMutation,
  useSaveTaskMutation,
  useDeleteTaskMutation,
} = taskMutationsApi
