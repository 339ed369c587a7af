// Package uniquelist builds short lists without duplicates, in insertion order.
package uniquelist

import "slices"

// Append appends those of values that list lacks.
func Append[T comparable](list []T, values ...T) []T {
	for _, value := range values {
		if !slices.Contains(list, value) {
			list = append(list, value)
		}
	}
	return list
}
