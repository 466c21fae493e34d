// Package fake holds the stand-ins that the development server and the tests hand to the server.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock runs at normal speed from the time last set.
type Clock struct {
	offset atomic.Int64
}

// Now implements model.Clock.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Set makes Now return now.
func (c *Clock) Set(now time.Time) { c.offset.Store(int64(time.Until(now))) }

// FrozenClock stands still at the time last set.
type FrozenClock struct {
	unixMilli atomic.Int64
}

// Now implements model.Clock.
func (c *FrozenClock) Now() time.Time { return time.UnixMilli(c.unixMilli.Load()) }

// Set makes Now return now.
func (c *FrozenClock) Set(now time.Time) { c.unixMilli.Store(now.UnixMilli()) }
