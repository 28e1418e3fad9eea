package httpserver

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var requestDurations = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name: "toposcope_http_request_duration_seconds",
	Help: "Duration of API requests by route pattern and status.",
}, []string{"route", "status"})

// measureRequest uses one label for all unmatched requests, so a client cannot add time series.
func measureRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	requestDurations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
}
