package main

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/netip"
	"net/url"
	"regexp"
	"runtime"
	"slices"
	"strconv"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	overloadFactor = 10
	// noResponse is the status recorded for a timeout or a connection error.
	noResponse = 0
)

var residentMemoryPattern = regexp.MustCompile(`(?m)^process_resident_memory_bytes (\S+)$`)

// runOverload sends single sentences and long texts at a fixed rate, whatever the server answers.
func runOverload(ctx context.Context, opts options) error {
	if err := requireLoopback(opts.serverURL); err != nil {
		return err
	}
	sentences, err := readColumn(opts.sentencesPath, opts.source)
	if err != nil {
		return err
	}
	texts := mixTexts(sentences)
	opts.concurrency = runtime.NumCPU()
	passRate, err := measurePassRate(ctx, opts, texts)
	if err != nil {
		return fmt.Errorf("measure capacity: %w", err)
	}
	capacity := passRate * float64(len(texts))

	ctx, stop := context.WithCancel(ctx)
	defer stop()
	var monitor errgroup.Group
	if opts.metricsURL != "" {
		monitor.Go(func() error { return reportPeakMemory(ctx, opts.metricsURL) })
	}
	latencies, sentRate := sendAtRate(ctx, opts, texts, overloadFactor*capacity)
	stop()
	if err := monitor.Wait(); err != nil {
		return err
	}

	fmt.Printf("capacity %.0f requests/s; sent %.0f requests/s for %s\n", capacity, sentRate, opts.duration)
	for _, status := range slices.Sorted(maps.Keys(latencies)) {
		fmt.Printf("status %d: %s\n", status, formatPercentiles(latencies[status]))
		if status != http.StatusOK && status != http.StatusTooManyRequests {
			err = fmt.Errorf("status %d occurred (%d is no response); expected only 200 and 429", status, noResponse)
		}
	}
	return err
}

// requireLoopback keeps an overload run away from servers that other people use.
func requireLoopback(serverURL string) error {
	parsed, err := url.Parse(serverURL)
	if err != nil {
		return err
	}
	if address, err := netip.ParseAddr(parsed.Hostname()); err != nil || !address.IsLoopback() {
		return fmt.Errorf("-server is %q; overload needs a loopback IP address", serverURL)
	}
	return nil
}

// mixTexts returns each sentence once alone and once inside a long text, with the long texts spread evenly.
func mixTexts(sentences []string) []string {
	longTexts := packSentences(sentences)
	texts := slices.Clone(sentences)
	for index, text := range longTexts {
		texts = slices.Insert(texts, index*len(sentences)/len(longTexts)+index, text)
	}
	return texts
}

// sendAtRate returns the latencies by response status, and the rate reached, which maxConnections can hold below rate.
func sendAtRate(ctx context.Context, opts options, texts []string, rate float64) (latencies map[int][]time.Duration, sentRate float64) {
	latencies = map[int][]time.Duration{}
	var mutex sync.Mutex
	var group errgroup.Group
	group.SetLimit(maxConnections)
	startTime, sentCount := time.Now(), 0
	for ; time.Since(startTime) < opts.duration && ctx.Err() == nil; sentCount++ {
		time.Sleep(time.Until(startTime.Add(time.Duration(float64(sentCount) / rate * float64(time.Second)))))
		text := texts[sentCount%len(texts)]
		group.Go(func() error {
			requestTime := time.Now()
			_, err := translateText(ctx, opts.serverURL, opts.source, text)
			latency, status := time.Since(requestTime), getStatus(err)
			mutex.Lock()
			defer mutex.Unlock()
			latencies[status] = append(latencies[status], latency)
			return nil
		})
	}
	sentRate = float64(sentCount) / time.Since(startTime).Seconds()
	_ = group.Wait() // No goroutine returns an error.
	return latencies, sentRate
}

func getStatus(err error) int {
	if err == nil {
		return http.StatusOK
	}
	if response, ok := errors.AsType[statusError](err); ok {
		return response.status
	}
	return noResponse
}

// reportPeakMemory samples the server's resident memory once a second until ctx ends.
func reportPeakMemory(ctx context.Context, metricsURL string) error {
	peakBytes := 0.0
	for {
		page, err := sendRequest(context.WithoutCancel(ctx), http.MethodGet, metricsURL, nil)
		if err != nil {
			return fmt.Errorf("read metrics: %w", err)
		}
		match := residentMemoryPattern.FindSubmatch(page)
		if match == nil {
			return fmt.Errorf("%s has no process_resident_memory_bytes", metricsURL)
		}
		residentBytes, err := strconv.ParseFloat(string(match[1]), 64)
		if err != nil {
			return fmt.Errorf("read metrics: %w", err)
		}
		peakBytes = max(peakBytes, residentBytes)
		select {
		case <-ctx.Done():
			fmt.Printf("peak resident memory: %.0f MB\n", peakBytes/1e6)
			return nil
		case <-time.After(time.Second):
		}
	}
}
