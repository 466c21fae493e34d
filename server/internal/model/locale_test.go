package model

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFamiliarNameEndsInAVowel(t *testing.T) {
	for name, expected := range map[string]string{"김서연": "서연이", "최지우": "지우", "이준": "이준이", "Alex": "Alex"} {
		assert.Equal(t, expected, formatFamiliarName(name))
	}
}
