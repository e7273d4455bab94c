import { beforeEach, expect, it, vi } from "vitest"

import { installFakeTimers } from "@/test/fakeTimers"

import { withAbortSignal, withTimeout } from "./timeout"

beforeEach(() => installFakeTimers())

function startCall(signal?: AbortSignal) {
  const { promise, resolve } = Promise.withResolvers<string>()
  const releaseResult = vi.fn()
  const outcome = withTimeout(promise, { timeoutMs: 5000, signal, releaseResult })
  return { resolveCall: resolve, releaseResult, outcome: outcome.catch((error: unknown) => error) }
}

it("passes on a result that arrives in time, and stops its timer", async () => {
  const { resolveCall, releaseResult, outcome } = startCall()

  await vi.advanceTimersByTimeAsync(4999)
  resolveCall("file")

  expect(await outcome).toBe("file")
  expect(releaseResult).not.toHaveBeenCalled()
  expect(vi.getTimerCount()).toBe(0)
})

it("releases a result that arrives after the timeout", async () => {
  const { resolveCall, releaseResult, outcome } = startCall()

  await vi.advanceTimersByTimeAsync(5000)
  resolveCall("file")
  await vi.runAllTimersAsync()

  expect(await outcome).toMatchObject({ code: "deviceTimeout" })
  expect(releaseResult).toHaveBeenCalledExactlyOnceWith("file")
})

it("releases a result that arrives after a cancellation", async () => {
  const controller = new AbortController()
  const { resolveCall, releaseResult, outcome } = startCall(controller.signal)

  controller.abort()
  resolveCall("file")
  await vi.runAllTimersAsync()

  expect(await outcome).toMatchObject({ name: "AbortError" })
  expect(releaseResult).toHaveBeenCalledExactlyOnceWith("file")
})

it("rejects at once if the signal is already aborted", async () => {
  const outcome = withAbortSignal(new Promise(() => undefined), AbortSignal.abort())

  await expect(outcome).rejects.toMatchObject({ name: "AbortError" })
})
