package config

import (
	"errors"
	"fmt"
	"net"
	"strings"
)

// RelayConfig holds the settings of the TURN relay for video lessons.
type RelayConfig struct {
	// PublicIP is the IPv4 address at which phones reach the relay. Without it no port is opened.
	PublicIP string `env:"ANBU_TURN_PUBLIC_IP"`
	// Host is a DNS name of PublicIP, which phones on IPv6-only networks need.
	Host string `env:"ANBU_TURN_HOST"`
	// Addr is the address on which the relay listens, for UDP and for TCP.
	Addr string `env:"ANBU_TURN_ADDR" envDefault:"0.0.0.0:3478"`
}

func (c RelayConfig) validate() error {
	var problems []error
	if address := net.ParseIP(c.PublicIP); c.PublicIP != "" && (address.To4() == nil || address.IsUnspecified()) {
		problems = append(problems, errors.New("ANBU_TURN_PUBLIC_IP must be an IPv4 address other than 0.0.0.0"))
	}
	if strings.ContainsAny(c.Host, ":/? ") {
		problems = append(problems, errors.New("ANBU_TURN_HOST must be a DNS name, without a scheme or a port"))
	}
	if _, _, err := net.SplitHostPort(c.Addr); err != nil {
		problems = append(problems, fmt.Errorf("ANBU_TURN_ADDR must be host:port: %w", err))
	}
	return errors.Join(problems...)
}
